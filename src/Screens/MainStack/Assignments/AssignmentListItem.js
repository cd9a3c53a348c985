import {memo} from 'react';
import ReadinessBadge from '@components/Badges/ReadinessBadge';
import RecordCard from '@components/Cards/RecordCard';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import {joinDetails} from '@utils/text';
import AssignmentBadge from './AssignmentBadge';
import {useAssignmentLabels} from './useAssignmentLabels';

/** `onSelect` receives the assignment's id. `stateBadge` replaces the badge of its state. */
const AssignmentListItem = ({
  assignment,
  stateBadge,
  onSelect,
  ...cardProps
}) => {
  const asset = useLocalRecord('asset', assignment.assetId);
  const {readiness} = useRestrictions(asset);
  const labels = useAssignmentLabels(assignment);
  return (
    <RecordCard
      leading={<AssetThumbnail asset={asset} size={72} />}
      title={asset?.name}
      subtitle={joinDetails(asset?.assetTag, labels.templateName)}
      badges={
        <>
          {stateBadge || (
            <AssignmentBadge
              assignment={assignment}
              timeZone={labels.timeZone}
              showsDelay
            />
          )}
          {readiness === 'blocked' && <ReadinessBadge asset={asset} />}
        </>
      }
      note={labels.doneByText ?? labels.startedByText ?? labels.assigneeName}
      onPress={() => onSelect(assignment.id)}
      {...cardProps}
    />
  );
};

export default memo(AssignmentListItem);
