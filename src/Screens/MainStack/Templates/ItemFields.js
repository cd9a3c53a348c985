import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ChoiceButtons from '@components/Forms/ChoiceButtons';
import FieldFrame from '@components/Forms/FieldFrame';
import SwitchRow from '@components/Forms/SwitchRow';
import {useFontScale} from '@components/Text/useFontScale';
import {SIGNED_DECIMAL_INPUT} from '@components/TextInput/keyboards';
import TextField from '@components/TextInput/TextField';
import {
  ITEM_TYPE_ICONS,
  MAX_LABEL_LENGTH,
  MAX_UNIT_LENGTH,
} from './templateItem';

const MIN_RANGE_FIELD_WIDTH = 80;

const ItemFields = ({form, errors, onChange}) => {
  const {t} = useTranslation();
  const rangeFieldStyle = [
    styles.rangeField,
    {flexBasis: MIN_RANGE_FIELD_WIDTH * useFontScale()},
  ];
  const getTextProps = name => ({
    label: t(`templateItem.${name}`),
    value: form[name],
    error: errors[name],
    onChangeText: text => onChange({[name]: text}),
  });
  const typeOptions = Object.entries(ITEM_TYPE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`itemTypes.${value}`),
  }));
  const isPassFail = form.type === 'pass_fail';
  return (
    <>
      <TextField
        {...getTextProps('label')}
        isRequired
        multiline
        maxLength={MAX_LABEL_LENGTH}
        hint={isPassFail && t('templateItem.labelHint')}
      />
      <ChoiceButtons
        label={t('templateItem.type')}
        options={typeOptions}
        columnCount={2}
        value={form.type}
        onChange={type => onChange({type})}
      />
      {form.type === 'number' && (
        <FieldFrame hint={t('templateItem.rangeHint')}>
          <View style={styles.range}>
            <TextField
              {...getTextProps('min')}
              {...SIGNED_DECIMAL_INPUT}
              style={rangeFieldStyle}
            />
            <TextField
              {...getTextProps('max')}
              {...SIGNED_DECIMAL_INPUT}
              style={rangeFieldStyle}
            />
            <TextField
              {...getTextProps('unit')}
              autoCapitalize="none"
              autoCorrect={false}
              maxLength={MAX_UNIT_LENGTH}
              placeholder={t('templateItem.unitExample')}
              style={rangeFieldStyle}
            />
          </View>
        </FieldFrame>
      )}
      {form.type === 'number' && (
        <SwitchRow
          label={t('templateItem.meter')}
          hint={t('templateItem.meterHint')}
          value={Boolean(form.isMeter)}
          onChange={isMeter => onChange({isMeter})}
        />
      )}
      <SwitchRow
        label={t('severity.critical')}
        hint={t(
          isPassFail
            ? 'templateItem.criticalHint'
            : 'templateItem.criticalAnswerHint',
        )}
        value={form.critical}
        onChange={critical => onChange({critical})}
      />
      <TextField
        {...getTextProps('guidance')}
        multiline
        hint={t('templateItem.guidanceHint')}
      />
    </>
  );
};

export default ItemFields;

const styles = StyleSheet.create({
  range: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  rangeField: {flexGrow: 1},
});
