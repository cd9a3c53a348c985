import Thumbnail from '@components/Media/Thumbnail';
import {useLookup} from '@providers/LookupProvider';
import CategoryIcon from './CategoryIcon';

/** The photo `mediaKey`, else the first photo of `asset`, else its category's icon. `asset` may be absent. */
const AssetThumbnail = ({asset, mediaKey, size}) => {
  const category = useLookup('category').byId[asset?.categoryId];
  const shownKey = mediaKey ?? asset?.photoKeys[0];
  return shownKey ? (
    <Thumbnail mediaKey={shownKey} size={size} />
  ) : (
    <CategoryIcon icon={category?.icon} size={size} />
  );
};

export default AssetThumbnail;
