import {useTranslation} from 'react-i18next';
import FormSection from '@components/Forms/FormSection';
import TextField from '@components/TextInput/TextField';

/** The server enforces the same limit. */
const MAX_TIME_RANGE_LENGTH = 80;

/** Asks for the times of each code, such as "Early", that a file has in place of a time range. */
const ShiftCodesSection = ({flow: {result, options, updateOptions}}) => {
  const {t} = useTranslation();
  const {shiftCodeMapping = {}} = options;
  const textsByCode = new Map(Object.entries(shiftCodeMapping));

  return (
    <FormSection
      title={t('imports.shifts.codes.title')}
      hint={t('imports.shifts.codes.hint')}>
      {result.shiftCodes.map(({value, rowCount}) => (
        <TextField
          key={value}
          label={`“${value}”`}
          suffix={t('imports.shifts.codes.count', {count: rowCount})}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          maxLength={MAX_TIME_RANGE_LENGTH}
          value={textsByCode.get(value) ?? ''}
          onChangeText={text =>
            updateOptions({
              shiftCodeMapping: {...shiftCodeMapping, [value]: text},
            })
          }
        />
      ))}
    </FormSection>
  );
};

export default ShiftCodesSection;
