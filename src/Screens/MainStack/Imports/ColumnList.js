import {useTranslation} from 'react-i18next';
import SectionCard from '@components/Cards/SectionCard';
import {CUSTOM_FIELD, IGNORED_FIELD} from './columnChoices';
import ColumnRow from './ColumnRow';
import {describeColumn} from './describeColumn';

const isGeneralField = ({name}) => [IGNORED_FIELD, CUSTOM_FIELD].includes(name);

const ColumnList = ({
  flow: {kind, result, chooseColumnField},
  columnFields,
}) => {
  const {t} = useTranslation();
  const fieldOptions = [
    ...result.importFields.filter(isGeneralField),
    ...result.importFields.filter(field => !isGeneralField(field)),
  ].map(({name, label}) => {
    // The name of a field for one certificate or qualification type ends with that type's id.
    const [key] = name.split(':');
    return {
      value: name,
      label: t([`imports.${kind}.fields.${key}`, `imports.fields.${key}`], {
        label,
      }),
    };
  });

  return (
    <SectionCard
      title={t('imports.columns')}
      caption={t('imports.columnsCaption')}>
      {result.columns.map((column, index) => (
        <ColumnRow
          key={index}
          label={describeColumn(column, index)}
          column={column}
          field={columnFields[index]}
          fieldOptions={fieldOptions}
          onChange={field => chooseColumnField(index, field)}
        />
      ))}
    </SectionCard>
  );
};

export default ColumnList;
