import {useField} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import ActionButton from '@components/Buttons/ActionButton';
import LinkButton from '@components/Buttons/LinkButton';
import DateField from '@components/Forms/DateField';
import FormField from '@components/Forms/FormField';
import RadioListField from '@components/Forms/RadioListField';
import {GAP} from '@constants/sizing';
import {MAX_DEFECT_COUNT} from '@domain/certificates';
import {useStyles} from '@providers/ThemeProvider';
import DefectIcon, {DEFECT_KINDS} from './DefectIcon';

/** Edits the `defects` of the enclosing form. */
const DefectFields = () => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  const [{value: defects}, , {setValue}] = useField('defects');
  const kindOptions = DEFECT_KINDS.map(kind => ({
    value: kind,
    leading: <DefectIcon kind={kind} />,
    label: t(`defects.kinds.${kind}`),
    hint: t(`defects.effects.${kind}`),
  }));
  const addDefect = () =>
    setValue([
      ...defects,
      {key: generateUuid(), description: '', kind: '', fixBy: ''},
    ]);

  return (
    <>
      {defects.map(({key, kind}, index) => (
        <View key={key} style={styles.defect}>
          <FormField
            name={`defects.${index}.description`}
            isRequired
            multiline
            label={t('defects.description', {number: index + 1})}
          />
          <FormField
            name={`defects.${index}.kind`}
            as={RadioListField}
            isRequired
            label={t('defects.kind')}
            options={kindOptions}
          />
          {kind === 'timed' && (
            <FormField
              name={`defects.${index}.fixBy`}
              as={DateField}
              isRequired
              label={t('defects.fixBy')}
            />
          )}
          <View style={styles.removal}>
            <LinkButton
              label={t('defects.remove', {number: index + 1})}
              onPress={() =>
                setValue(defects.filter(defect => defect.key !== key))
              }
            />
          </View>
        </View>
      ))}
      {defects.length < MAX_DEFECT_COUNT && (
        <ActionButton
          variant="secondary"
          icon="plus"
          label={t('defects.add')}
          onPress={addDefect}
        />
      )}
    </>
  );
};

export default DefectFields;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    defect: {
      gap: GAP,
      paddingTop: GAP,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    removal: {flexDirection: 'row'},
  });
