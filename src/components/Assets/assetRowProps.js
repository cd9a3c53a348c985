import ReadinessBadge from '@components/Badges/ReadinessBadge';
import {joinDetails} from '@utils/text';
import AssetThumbnail from './AssetThumbnail';

/** Returns the `ListRow` props that show `asset` in a picker. */
export const buildAssetRowProps = asset => ({
  leading: <AssetThumbnail asset={asset} />,
  title: asset.name,
  subtitle: joinDetails(asset.assetTag, asset.location || asset.category),
  badge: <ReadinessBadge asset={asset} />,
});
