import AssetListItem from '@components/Cards/AssetListItem';
import Skeleton from '@components/States/Skeleton';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';

/** Prefers the device's copy of `asset`, because the server's lacks any unsent failure. */
const LocalAssetListItem = ({asset, onSelect}) => {
  const localAsset = useLocalRecord('asset', asset.id);
  return localAsset === undefined ? (
    <Skeleton rowCount={1} />
  ) : (
    <AssetListItem asset={localAsset ?? asset} onSelect={onSelect} />
  );
};

export default LocalAssetListItem;
