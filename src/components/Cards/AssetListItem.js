import {memo} from 'react';
import AssetStatusBadge from '@components/Badges/AssetStatusBadge';
import Thumbnail from '@components/Media/Thumbnail';
import {useLookup} from '@providers/LookupProvider';
import {describeAssetState} from '@utils/describeAssetState';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {joinDetails} from '@utils/text';
import RecordCard from './RecordCard';

const AssetListItem = ({asset, onSelect, ...cardProps}) => {
  useCurrentMinute();
  const site = useLookup('site').byId[asset.siteId];
  const {text, isUrgent} = describeAssetState(asset, site?.timeZone);

  return (
    <RecordCard
      leading={<Thumbnail mediaKey={asset.photoKeys[0]} size={72} />}
      title={asset.name}
      subtitle={joinDetails(asset.assetTag, asset.category)}
      badges={<AssetStatusBadge status={asset.status} />}
      note={text}
      isNoteUrgent={isUrgent}
      onPress={() => onSelect(asset.id)}
      {...cardProps}
    />
  );
};

export default memo(AssetListItem);
