import {useTranslation} from 'react-i18next';
import AssetRowList from '@components/Assets/AssetRowList';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import SectionCard from '@components/Cards/SectionCard';
import SelectField from '@components/Forms/SelectField';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import {useLookup} from '@providers/LookupProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {buildRecordOptions} from '@utils/text';
import LocationField from './LocationField';

const DestinationStep = ({draft, onChange, onScanMore, onSubmit}) => {
  const {t} = useTranslation();
  const sites = useLookup('site');
  const [submitTransfer, isSubmitting] = useAsyncAction(onSubmit);
  const count = draft.assetIds.length;

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          leading="close"
          title={t('routes.TransferAssets')}
          subtitle={t('transfer.destinationStep')}
          progress={1}
        />
      }
      footer={
        <ActionButton
          label={t('transfer.submit', {count})}
          disabledReason={!sites.byId[draft.siteId] && t('transfer.noSite')}
          isLoading={isSubmitting}
          onPress={submitTransfer}
        />
      }>
      <ScrollContent>
        <Card>
          <SelectField
            isRequired
            label={t('assetFields.site')}
            hint={t('transfer.siteHint')}
            options={buildRecordOptions(sites.list)}
            value={draft.siteId}
            onChange={siteId => onChange({siteId})}
          />
          <LocationField
            siteId={draft.siteId}
            value={draft.location}
            onChange={location => onChange({location})}
          />
        </Card>
        <SectionCard
          title={t('scanner.itemCount', {count})}
          action={{label: t('stocktake.scanMore'), onPress: onScanMore}}>
          <AssetRowList assetIds={draft.assetIds} />
        </SectionCard>
      </ScrollContent>
    </ScreenLayout>
  );
};

export default DestinationStep;
