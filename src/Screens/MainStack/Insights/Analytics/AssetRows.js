import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import ReadinessBadge from '@components/Badges/ReadinessBadge';
import ListRow from '@components/Cards/ListRow';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import AppText from '@components/Text/AppText';
import {ROUTES} from '@constants/routeNames';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {joinDetails} from '@utils/text';

const AssetRow = ({assetId, note}) => {
  const navigation = useNavigation();
  const asset = useLocalRecord('asset', assetId);
  return (
    <ListRow
      leading={<AssetThumbnail asset={asset} size={44} />}
      title={asset?.name}
      subtitle={joinDetails(asset?.assetTag, note)}
      badge={asset && <ReadinessBadge asset={asset} />}
      onPress={() => navigation.navigate(ROUTES.ASSET_DETAIL, {id: assetId})}
    />
  );
};

/** @param {{assetId: string, note: string}[]} props.rows */
const AssetRows = ({caption, rows}) => (
  <View style={styles.rows}>
    {Boolean(caption) && <AppText variant="emphasis">{caption}</AppText>}
    {rows.map(row => (
      <AssetRow key={row.assetId} {...row} />
    ))}
  </View>
);

export default AssetRows;

const styles = StyleSheet.create({
  rows: {marginBottom: -8},
});
