import {StyleSheet, View} from 'react-native';
import {GAP} from '@constants/sizing';
import {useIsTablet} from '@utils/Hooks/useIsTablet';

/** Two groups of cards in a wide `ScrollContent`: side by side on a tablet, and stacked on a phone. */
const TwoColumns = ({start, end}) => {
  const isTablet = useIsTablet();
  const columnStyle = [styles.stack, isTablet && styles.column];
  return (
    <View style={[styles.stack, isTablet && styles.row]}>
      <View style={columnStyle}>{start}</View>
      <View style={columnStyle}>{end}</View>
    </View>
  );
};

export default TwoColumns;

const styles = StyleSheet.create({
  stack: {gap: GAP},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
