import {StyleSheet, View} from 'react-native';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';

/** A label and its `value`, or `children` such as a badge, inside a `SectionCard`. */
const DetailRow = ({label, value, valueColor, children}) => (
  <View style={styles.row}>
    <AppText variant="secondary" style={styles.text}>
      {label}
    </AppText>
    {children ?? (
      <AppText variant="label" color={valueColor} style={styles.text}>
        {value}
      </AppText>
    )}
  </View>
);

export default DetailRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    paddingVertical: 11,
  },
  text: {flexShrink: 1},
});
