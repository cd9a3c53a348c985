import {memo} from 'react';
import ReadinessBadge from '@components/Badges/ReadinessBadge';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import {useLookup} from '@providers/LookupProvider';
import {
  describeAssetState,
  describeAssetStatus,
} from '@utils/describeAssetState';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import {joinDetails} from '@utils/text';
import RecordCard from './RecordCard';

const AssetListItem = ({asset, onSelect, ...cardProps}) => {
  const {restrictions} = useRestrictions(asset);
  const site = useLookup('site').byId[asset.siteId];
  const {text, isUrgent} = describeAssetState(asset, {
    restrictions,
    timeZone: site?.timeZone,
  });

  return (
    <RecordCard
      leading={<AssetThumbnail asset={asset} size={72} />}
      title={asset.name}
      subtitle={joinDetails(
        asset.assetTag,
        describeAssetStatus(asset),
        asset.category,
      )}
      badges={<ReadinessBadge asset={asset} />}
      note={text}
      isNoteUrgent={isUrgent}
      onPress={() => onSelect(asset.id)}
      {...cardProps}
    />
  );
};

export default memo(AssetListItem);
