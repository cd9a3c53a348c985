import {StyleSheet, View} from 'react-native';
import {useFontScale} from '@components/Text/useFontScale';
import {GAP} from '@constants/sizing';

const MIN_COLUMN_WIDTH = 120;

export const EvidenceColumn = ({children}) => {
  const flexBasis = MIN_COLUMN_WIDTH * useFontScale();
  return <View style={[styles.column, {flexBasis}]}>{children}</View>;
};

/** Its `EvidenceColumn`s sit side by side where they fit, and stack otherwise. */
const EvidenceColumns = ({children}) => (
  <View style={styles.row}>{children}</View>
);

export default EvidenceColumns;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  column: {flexGrow: 1, gap: 6, maxWidth: 420},
});
