import {StyleSheet, View} from 'react-native';
import AssetReadinessRow from '@components/Assets/AssetReadinessRow';
import AppText from '@components/Text/AppText';

/** @param {{assetId: string, note: string, onPress?(): void}[]} props.rows */
const AssetRows = ({caption, rows}) => (
  <View style={styles.rows}>
    {Boolean(caption) && <AppText variant="emphasis">{caption}</AppText>}
    {rows.map(row => (
      <AssetReadinessRow key={row.assetId} {...row} />
    ))}
  </View>
);

export default AssetRows;

const styles = StyleSheet.create({
  rows: {marginBottom: -8},
});
