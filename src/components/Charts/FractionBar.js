import {StyleSheet, View} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';

/** Decorative: the text beside it must state the value. `fraction` is from 0 to 1. */
const FractionBar = ({fraction}) => {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.track}>
      <View style={[styles.bar, {width: `${100 * fraction}%`}]} />
    </View>
  );
};

export default FractionBar;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    track: {overflow: 'hidden', borderRadius: 4, backgroundColor: colors.tint},
    bar: {height: 8, borderRadius: 4, backgroundColor: colors.chartBar},
  });
