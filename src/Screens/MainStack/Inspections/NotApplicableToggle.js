import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import AppText from '@components/Text/AppText';
import {CONTROL_RADIUS, TOUCH_TARGET} from '@constants/sizing';
import {useStyles} from '@providers/ThemeProvider';

/** N/A for a number, text or photo item. It looks like the N/A choice of a pass or fail item. */
const NotApplicableToggle = ({isChecked, onPress}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      style={[styles.button, isChecked && styles.checkedButton]}
      onPress={onPress}>
      <AppText
        variant="cardTitle"
        color="secondaryText"
        style={isChecked && styles.checkedLabel}>
        {t('checklistItem.na')}
      </AppText>
    </Touchable>
  );
};

export default NotApplicableToggle;

const buildStyles = ({colors, fills}) =>
  StyleSheet.create({
    button: {
      justifyContent: 'center',
      // The height of the text field beside it, with its border.
      minHeight: TOUCH_TARGET + 2,
      paddingHorizontal: 16,
      borderWidth: 1,
      borderRadius: CONTROL_RADIUS,
      borderColor: colors.border,
    },
    checkedButton: {
      borderColor: fills.neutral.background,
      backgroundColor: fills.neutral.background,
    },
    checkedLabel: {color: fills.neutral.foreground},
  });
