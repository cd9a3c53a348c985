import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import SectionCard from '@components/Cards/SectionCard';
import SelectField from '@components/Forms/SelectField';
import {useLookup} from '@providers/LookupProvider';
import ColumnRow from './ColumnRow';
import DefaultsSection, {findDefaultsError} from './DefaultsSection';
import FileCard from './FileCard';
import StepLayout from './StepLayout';

const ColumnsStep = ({flow}) => {
  const {t} = useTranslation();
  const siteCount = useLookup('site').list.length;
  const {kind, result, options} = flow;
  const mapping = options.columnMapping ?? result.columnMapping;

  return (
    <StepLayout
      flow={flow}
      footer={
        <ActionButton
          label={t('common.continue')}
          disabledReason={findDefaultsError({options, mapping, siteCount})}
          onPress={() => flow.previewFile('review')}
        />
      }>
      <FileCard flow={flow} />
      {result.sheetNames.length > 1 && (
        <Card>
          <SelectField
            label={t('imports.sheet')}
            hint={t('imports.sheetHint')}
            options={result.sheetNames.map(value => ({value, label: value}))}
            value={result.sheetName}
            onChange={sheetName =>
              flow.previewFile('columns', {sheetName, columnMapping: undefined})
            }
          />
        </Card>
      )}
      {(kind === 'assets' || siteCount > 1) && (
        <DefaultsSection flow={flow} mapping={mapping} />
      )}
      <SectionCard
        title={t('imports.columns')}
        caption={t('imports.columnsCaption')}>
        {Object.keys(mapping).map(field => (
          <ColumnRow
            key={field}
            label={t(`imports.${kind}.fields.${field}`)}
            columns={result.columns}
            columnIndex={mapping[field]}
            onChange={columnIndex =>
              flow.updateOptions({
                columnMapping: {...mapping, [field]: columnIndex},
              })
            }
          />
        ))}
      </SectionCard>
    </StepLayout>
  );
};

export default ColumnsStep;
