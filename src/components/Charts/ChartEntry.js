import {StyleSheet, View} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import Icon from '@components/Icons/Icon';
import {TOUCH_TARGET} from '@constants/sizing';

/** A bar or legend item that opens the records that it counts. */
const ChartEntry = ({label, valueText, onPress, style, children}) => (
  <Touchable
    aria-label={`${label}: ${valueText}`}
    style={styles.entry}
    onPress={onPress}>
    <View style={[styles.content, style]}>{children}</View>
    <Icon name="chevron-right" size={20} color="secondaryText" />
  </Touchable>
);

export default ChartEntry;

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET,
  },
  content: {flexGrow: 1, flexShrink: 1},
});
