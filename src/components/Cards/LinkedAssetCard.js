import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '@constants/routeNames';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import AssetListItem from './AssetListItem';

/** The asset that a record is about, with its current readiness. */
const LinkedAssetCard = ({assetId}) => {
  const navigation = useNavigation();
  const asset = useLocalRecord('asset', assetId);
  return asset ? (
    <AssetListItem
      asset={asset}
      onSelect={id =>
        navigation.navigate(ROUTES.ASSET_DETAIL, {id}, {pop: true})
      }
    />
  ) : null;
};

export default LinkedAssetCard;
