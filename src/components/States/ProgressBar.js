import {StyleSheet, View} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';

const ProgressBar = ({fraction, label}) => {
  const styles = useStyles(buildStyles);
  const percentage = Math.round(100 * Math.min(1, fraction));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View style={[styles.bar, {width: `${percentage}%`}]} />
    </View>
  );
};

export default ProgressBar;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    track: {alignSelf: 'stretch', height: 4, backgroundColor: colors.border},
    bar: {height: 4, backgroundColor: colors.link},
  });
