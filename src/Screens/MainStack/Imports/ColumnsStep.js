import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import SelectField from '@components/Forms/SelectField';
import SwitchRow from '@components/Forms/SwitchRow';
import {useLookup} from '@providers/LookupProvider';
import {listColumnFields} from './columnChoices';
import ColumnList from './ColumnList';
import DefaultsSection, {findDefaultsError} from './DefaultsSection';
import EncodingCard from './EncodingCard';
import FileCard from './FileCard';
import StepLayout from './StepLayout';

const ColumnsStep = ({flow}) => {
  const {t} = useTranslation();
  const siteCount = useLookup('site').list.length;
  const {result} = flow;
  const columnFields = listColumnFields(result, flow.columnChoices);

  return (
    <StepLayout
      flow={flow}
      footer={
        <ActionButton
          label={t('common.continue')}
          disabledReason={findDefaultsError({flow, columnFields, siteCount})}
          onPress={flow.showNextStep}
        />
      }>
      <FileCard flow={flow}>
        <SwitchRow
          label={t('imports.hasHeader')}
          value={result.hasHeader}
          onChange={hasHeader => flow.rereadFile({hasHeader})}
        />
      </FileCard>
      {result.sheetNames.length > 1 && (
        <Card>
          <SelectField
            label={t('imports.sheet')}
            hint={t('imports.sheetHint')}
            options={result.sheetNames.map(value => ({value, label: value}))}
            value={result.sheetName}
            onChange={sheetName =>
              flow.rereadFile({sheetName, hasHeader: undefined})
            }
          />
        </Card>
      )}
      {result.assumedEncoding && <EncodingCard flow={flow} />}
      <DefaultsSection flow={flow} columnFields={columnFields} />
      <ColumnList flow={flow} columnFields={columnFields} />
    </StepLayout>
  );
};

export default ColumnsStep;
