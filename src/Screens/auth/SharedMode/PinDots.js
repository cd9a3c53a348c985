import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PIN_LENGTH} from '@domain/pins';
import {useStyles} from '@providers/ThemeProvider';

const PinDots = ({digitCount, isInvalid}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <View
      accessible
      role="img"
      aria-label={t('pin.progress', {digitCount, length: PIN_LENGTH})}
      style={styles.dots}>
      {Array.from({length: PIN_LENGTH}, (_value, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index < digitCount && styles.filledDot,
            isInvalid && styles.invalidDot,
          ]}
        />
      ))}
    </View>
  );
};

export default PinDots;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    dots: {flexDirection: 'row', justifyContent: 'center', gap: 16},
    dot: {
      width: 16,
      height: 16,
      borderWidth: 2,
      borderRadius: 8,
      borderColor: colors.link,
    },
    filledDot: {backgroundColor: colors.link},
    invalidDot: {borderColor: colors.danger},
  });
