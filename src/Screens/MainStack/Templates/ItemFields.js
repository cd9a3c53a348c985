import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ChoiceButtons from '@components/Forms/ChoiceButtons';
import FieldFrame from '@components/Forms/FieldFrame';
import SwitchRow from '@components/Forms/SwitchRow';
import {SIGNED_DECIMAL_INPUT} from '@components/TextInput/keyboards';
import TextField from '@components/TextInput/TextField';
import {GAP} from '@constants/sizing';
import {
  ITEM_TYPE_ICONS,
  MAX_LABEL_LENGTH,
  MAX_UNIT_LENGTH,
} from './templateItem';

const ItemFields = ({form, errors, onChange}) => {
  const {t} = useTranslation();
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
      {form.type === 'number' && (
        <>
          <FieldFrame hint={t('templateItem.rangeHint')}>
            <View style={styles.limits}>
              <TextField
                {...getTextProps('min')}
                {...SIGNED_DECIMAL_INPUT}
                style={styles.limit}
              />
              <TextField
                {...getTextProps('max')}
                {...SIGNED_DECIMAL_INPUT}
                style={styles.limit}
              />
            </View>
          </FieldFrame>
          <TextField
            {...getTextProps('unit')}
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_UNIT_LENGTH}
            hint={t('templateItem.unitHint')}
          />
        </>
      )}
    </>
  );
};

export default ItemFields;

const styles = StyleSheet.create({
  limits: {flexDirection: 'row', gap: GAP},
  limit: {flex: 1},
});
