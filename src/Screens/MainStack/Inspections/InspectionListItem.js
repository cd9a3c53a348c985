import {memo} from 'react';
import RecordCard from '@components/Cards/RecordCard';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import {useLookup} from '@providers/LookupProvider';
import {formatDateTime} from '@utils/dates';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {joinDetails} from '@utils/text';
import InspectionBadges from './InspectionBadges';

/** An inspection in a list that covers several assets. `onSelect` receives its id. */
const InspectionListItem = ({inspection, onSelect, ...cardProps}) => {
  const {id, assetId, userId, submittedAt} = inspection;
  const asset = useLocalRecord('asset', assetId);
  const inspector = useLookup('user').byId[userId];
  const site = useLookup('site').byId[inspection.siteId ?? asset?.siteId];

  return (
    <RecordCard
      leading={<AssetThumbnail asset={asset} size={72} />}
      title={asset?.name}
      subtitle={joinDetails(asset?.assetTag, inspector?.name)}
      badges={<InspectionBadges inspection={inspection} />}
      note={formatDateTime(submittedAt, site?.timeZone)}
      onPress={() => onSelect(id)}
      {...cardProps}
    />
  );
};

export default memo(InspectionListItem);
