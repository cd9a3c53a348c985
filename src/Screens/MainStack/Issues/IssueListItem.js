import {memo} from 'react';
import RecordCard from '@components/Cards/RecordCard';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import {useLookup} from '@providers/LookupProvider';
import {formatDateTime} from '@utils/dates';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {joinDetails} from '@utils/text';
import IssueBadges from './IssueBadges';

/** `showsAsset` is false on the asset's own screen. */
const IssueListItem = ({issue, showsAsset = true, isSelected, onSelect}) => {
  const asset = useLocalRecord('asset', issue.assetId);
  const reporter = useLookup('user').byId[issue.reportedBy];
  const site = useLookup('site').byId[issue.siteId];
  return (
    <RecordCard
      leading={
        <AssetThumbnail asset={asset} mediaKey={issue.photoKeys[0]} size={72} />
      }
      title={showsAsset ? asset?.name : issue.description}
      subtitle={
        showsAsset
          ? joinDetails(asset?.assetTag, issue.description)
          : reporter?.name
      }
      badges={<IssueBadges issue={issue} />}
      note={formatDateTime(issue.reportedAt, site?.timeZone)}
      isSelected={isSelected}
      onPress={() => onSelect(issue.id)}
    />
  );
};

export default memo(IssueListItem);
