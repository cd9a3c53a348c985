import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RESULT_STYLES} from '@components/Badges/ResultBadge';
import ChoiceButtons from '@components/Forms/ChoiceButtons';
import PhotoField from '@components/Media/PhotoField';
import AppText from '@components/Text/AppText';
import {SIGNED_DECIMAL_INPUT} from '@components/TextInput/keyboards';
import TextField from '@components/TextInput/TextField';
import {isItemFailed, NOT_APPLICABLE} from '@domain/inspectionRules';
import {isAmbiguousDecimal, parseDecimal} from '@utils/numbers';
import {joinDetails} from '@utils/text';
import {describeLastReading, describeRange} from './describeItem';
import {parseTextAnswer} from '@domain/inspectionDraft';
import NotApplicableToggle from './NotApplicableToggle';

const PassFailInput = ({item, answer, isMissing, onChange}) => {
  const {t} = useTranslation();
  const options = Object.entries(RESULT_STYLES).map(([value, style]) => ({
    value,
    label: t(`checklistItem.${value}`),
    ...style,
  }));
  return (
    <ChoiceButtons
      groupLabel={item.label}
      options={options}
      value={answer.value}
      error={isMissing && t('checklistItem.answerRequired')}
      onChange={value => onChange({value})}
    />
  );
};

const NumberInput = ({item, answer, lastReading, isMissing, onChange}) => {
  const {t} = useTranslation();
  const range = describeRange(item);
  const getError = () => {
    if (isAmbiguousDecimal(answer.text)) {
      return t('checklistItem.ambiguousNumber', {
        whole: answer.text.replace(',', ''),
        decimal: answer.text.replace(',', '.'),
      });
    }
    if (isItemFailed(item, answer.value)) {
      return t('checklistItem.outOfRange', {range});
    }
    return isMissing && t('checklistItem.numberRequired');
  };
  return (
    <TextField
      {...SIGNED_DECIMAL_INPUT}
      aria-label={item.label}
      suffix={item.unit}
      hint={joinDetails(
        item.isMeter && describeLastReading(item, lastReading),
        range,
      )}
      error={getError()}
      value={answer.text}
      onChangeText={text =>
        onChange({
          text,
          value: isAmbiguousDecimal(text) ? null : parseDecimal(text),
        })
      }
    />
  );
};

const FreeTextInput = ({item, answer, isMissing, onChange}) => {
  const {t} = useTranslation();
  return (
    <TextField
      aria-label={item.label}
      multiline
      error={isMissing && t('checklistItem.answerRequired')}
      value={answer.text}
      onChangeText={text => onChange({text, value: parseTextAnswer(text)})}
    />
  );
};

const PhotoInput = ({item, answer, isMissing, onChange}) => {
  const {t} = useTranslation();
  return (
    <PhotoField
      fieldId={item.id}
      value={answer.photoKeys}
      error={isMissing && t('validation.photoRequired')}
      onChange={photoKeys => onChange({photoKeys})}
    />
  );
};

const INPUTS_BY_TYPE = {
  number: NumberInput,
  text: FreeTextInput,
  photo: PhotoInput,
};

/** The control for an item's own answer. `onChange` receives the changed fields of the answer. */
const AnswerInput = props => {
  const {t} = useTranslation();
  const {item, answer, onChange} = props;
  if (item.type === 'pass_fail') {
    return <PassFailInput {...props} />;
  }
  const Input = INPUTS_BY_TYPE[item.type];
  const isNotApplicable = answer.value === NOT_APPLICABLE;
  return (
    <View style={[styles.row, isNotApplicable && styles.centeredRow]}>
      <View style={styles.input}>
        {isNotApplicable ? (
          <AppText color="secondaryText">
            {t('checklistItem.notApplicable')}
          </AppText>
        ) : (
          <Input {...props} />
        )}
      </View>
      <NotApplicableToggle
        isChecked={isNotApplicable}
        onPress={() =>
          onChange({text: '', value: isNotApplicable ? null : NOT_APPLICABLE})
        }
      />
    </View>
  );
};

export default AnswerInput;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 8},
  input: {flex: 1},
  centeredRow: {alignItems: 'center'},
});
