import {StyleSheet, View} from 'react-native';
import IconCircle from '@components/Icons/IconCircle';
import AppText from '@components/Text/AppText';
import Card from './Card';

const MetricTile = ({icon, fill, value, label, onPress}) => (
  <Card style={styles.tile} onPress={onPress}>
    <View style={styles.row}>
      <IconCircle icon={icon} fill={fill} />
      <AppText variant="display">{value}</AppText>
    </View>
    <AppText variant="secondary" maxFontSizeMultiplier={1.5}>
      {label}
    </AppText>
  </Card>
);

export default MetricTile;

const styles = StyleSheet.create({
  tile: {flex: 1, gap: 6, padding: 12},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
});
