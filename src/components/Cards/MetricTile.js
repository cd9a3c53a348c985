import {StyleSheet, View} from 'react-native';
import IconCircle from '@components/Icons/IconCircle';
import AppText from '@components/Text/AppText';
import Card from './Card';

const MAX_TILE_FONT_SCALE = 1.5;

const MetricTile = ({icon, fill, value, label, style, onPress}) => (
  <Card style={[styles.tile, style]} onPress={onPress}>
    <View style={styles.row}>
      <IconCircle icon={icon} fill={fill} />
      <AppText variant="display" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
        {value}
      </AppText>
    </View>
    <AppText variant="secondary" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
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
