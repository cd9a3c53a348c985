import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import SiteValueRow from './SiteValueRow';
import StatusValueRow from './StatusValueRow';
import StepLayout from './StepLayout';

const ValuesStep = ({flow}) => {
  const {t} = useTranslation();
  const {kind, result, updateOptions} = flow;
  const {statusMapping = {}, siteMapping = {}, siteId} = flow.options;
  const chosenMeanings = new Map(Object.entries(statusMapping));
  const chosenSiteIds = new Map(Object.entries(siteMapping));

  return (
    <StepLayout
      flow={flow}
      footer={
        <ActionButton
          label={t('imports.previewRows', {count: result.rowCount})}
          onPress={flow.showNextStep}
        />
      }>
      {result.statusValues.length > 0 && (
        <SectionCard title={t('imports.statuses.title')}>
          <TextRow text={t('imports.statuses.hint')} />
          {result.statusValues.map(({value, rowCount, meaning}) => (
            <StatusValueRow
              key={value}
              value={value}
              rowCount={rowCount}
              meaning={chosenMeanings.get(value) ?? meaning}
              onChange={newMeaning =>
                updateOptions({
                  statusMapping: {...statusMapping, [value]: newMeaning},
                })
              }
            />
          ))}
        </SectionCard>
      )}
      {result.siteValues.length > 0 && (
        <SectionCard title={t('imports.sites.title')}>
          {result.siteValues.map(item => (
            <SiteValueRow
              key={item.value}
              kind={kind}
              value={item.value}
              siteId={
                chosenSiteIds.has(item.value)
                  ? chosenSiteIds.get(item.value)
                  : item.siteId
              }
              defaultSiteId={siteId}
              onChange={newSiteId =>
                updateOptions({
                  siteMapping: {...siteMapping, [item.value]: newSiteId},
                })
              }
            />
          ))}
        </SectionCard>
      )}
    </StepLayout>
  );
};

export default ValuesStep;
