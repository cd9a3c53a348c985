import {useNavigation} from '@react-navigation/native';
import ReadinessBadge from '@components/Badges/ReadinessBadge';
import ListRow from '@components/Cards/ListRow';
import {ROUTES} from '@constants/routeNames';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {joinDetails} from '@utils/text';
import AssetThumbnail from './AssetThumbnail';

/** A row of a card that shows an asset's badge and, without `onPress`, opens it. */
const AssetReadinessRow = ({assetId, note, onPress}) => {
  const navigation = useNavigation();
  const asset = useLocalRecord('asset', assetId);
  const openAsset = () =>
    navigation.navigate(ROUTES.ASSET_DETAIL, {id: assetId});
  return (
    <ListRow
      leading={<AssetThumbnail asset={asset} size={44} />}
      title={asset?.name}
      subtitle={joinDetails(asset?.assetTag, note)}
      badge={asset && <ReadinessBadge asset={asset} />}
      onPress={onPress ?? openAsset}
    />
  );
};

export default AssetReadinessRow;
