import {useField} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import FormField from '@components/Forms/FormField';
import FormSection from '@components/Forms/FormSection';
import Chip from '@components/Lists/Chip';
import {useFontScale} from '@components/Text/useFontScale';
import RemovableRow from './RemovableRow';

/** The server enforces the same limit. */
const MAX_CUSTOM_FIELD_COUNT = 50;
const MIN_INPUT_WIDTH = 110;
const SUGGESTION_KEYS = ['safeWorkingLoad', 'cost', 'offHireDate'];

const CustomFieldList = () => {
  const {t} = useTranslation();
  const [{value: fields}, , {setValue}] = useField('customFields');
  const inputStyle = {flexBasis: MIN_INPUT_WIDTH * useFontScale()};
  const isFull = fields.length >= MAX_CUSTOM_FIELD_COUNT;
  const suggestedLabels = SUGGESTION_KEYS.map(key =>
    t(`customFields.suggestions.${key}`),
  ).filter(label => !fields.some(field => field.label === label));
  const addField = label => setValue([...fields, {label, value: ''}]);

  return (
    <FormSection
      title={t('customFields.title')}
      hint={
        isFull
          ? t('customFields.full', {count: MAX_CUSTOM_FIELD_COUNT})
          : t('customFields.hint')
      }>
      {fields.map((field, index) => (
        <RemovableRow
          key={index}
          removeLabel={t('customFields.remove', {number: index + 1})}
          onRemove={() => setValue(fields.filter(other => other !== field))}>
          <View style={styles.wrappingRow}>
            <FormField
              name={`customFields.${index}.label`}
              label={t('customFields.label', {number: index + 1})}
              style={[styles.labelInput, inputStyle]}
            />
            <FormField
              name={`customFields.${index}.value`}
              label={t('customFields.value')}
              aria-label={t('customFields.valueOf', {number: index + 1})}
              style={[styles.valueInput, inputStyle]}
            />
          </View>
        </RemovableRow>
      ))}
      {!isFull && (
        <View style={styles.wrappingRow}>
          {suggestedLabels.map(label => (
            <Chip
              key={label}
              icon="plus"
              label={label}
              aria-label={t('customFields.addNamed', {label})}
              onPress={() => addField(label)}
            />
          ))}
          <Chip
            icon="plus"
            label={t('customFields.add')}
            onPress={() => addField('')}
          />
        </View>
      )}
    </FormSection>
  );
};

export default CustomFieldList;

const styles = StyleSheet.create({
  wrappingRow: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  labelInput: {flexGrow: 8},
  valueInput: {flexGrow: 1},
});
