import {StyleSheet, View} from 'react-native';
import {GAP} from '@constants/sizing';

/** Its `ChartCard`s sit side by side where they fit, and stack otherwise. */
const ChartRow = ({children}) => <View style={styles.row}>{children}</View>;

export default ChartRow;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
});
