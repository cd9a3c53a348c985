import {StyleSheet} from 'react-native';
import LinkButton from '@components/Buttons/LinkButton';

/** A link inside a `ChartCard`. */
const ChartAction = buttonProps => (
  <LinkButton {...buttonProps} align="left" style={styles.action} />
);

export default ChartAction;

const styles = StyleSheet.create({
  action: {alignSelf: 'flex-start', marginVertical: -10},
});
