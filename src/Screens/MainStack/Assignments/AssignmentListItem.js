import {memo} from 'react';
import AssetStatusBadge from '@components/Badges/AssetStatusBadge';
import RecordCard from '@components/Cards/RecordCard';
import Thumbnail from '@components/Media/Thumbnail';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {joinDetails} from '@utils/text';
import AssignmentBadge from './AssignmentBadge';
import {useAssignmentLabels} from './useAssignmentLabels';

/** `onSelect` receives the assignment's id. */
const AssignmentListItem = ({assignment, onSelect, ...cardProps}) => {
  const asset = useLocalRecord('asset', assignment.assetId);
  const labels = useAssignmentLabels(assignment);
  return (
    <RecordCard
      leading={<Thumbnail mediaKey={asset?.photoKeys[0]} size={72} />}
      title={asset?.name}
      subtitle={joinDetails(asset?.assetTag, labels.templateName)}
      badges={
        <>
          <AssignmentBadge
            assignment={assignment}
            timeZone={labels.timeZone}
            showsDelay
          />
          {asset?.status === 'out_of_service' && (
            <AssetStatusBadge status={asset.status} />
          )}
        </>
      }
      note={labels.doneByText ?? labels.startedByText ?? labels.assigneeName}
      onPress={() => onSelect(assignment.id)}
      {...cardProps}
    />
  );
};

export default memo(AssignmentListItem);
