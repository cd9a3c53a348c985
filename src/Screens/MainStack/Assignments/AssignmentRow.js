import ReadinessBadge from '@components/Badges/ReadinessBadge';
import ListRow from '@components/Cards/ListRow';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import {joinDetails} from '@utils/text';
import AssignmentBadge from './AssignmentBadge';
import {useAssignmentLabels} from './useAssignmentLabels';

/** An open assignment inside a `SectionCard`. */
const AssignmentRow = ({assignment, showsAssignee = false, onPress}) => {
  const asset = useLocalRecord('asset', assignment.assetId);
  const {readiness} = useRestrictions(asset);
  const {timeZone, assigneeName, startedByText, overdueText, templateName} =
    useAssignmentLabels(assignment);
  const statusText =
    startedByText ?? (showsAssignee ? assigneeName : overdueText);
  // The template tells two assignments of one asset apart.
  const hasOtherTemplates = asset?.schedules?.some(
    schedule => schedule.templateId !== assignment.templateId,
  );

  return (
    <ListRow
      leading={<AssetThumbnail asset={asset} />}
      title={asset?.name}
      subtitle={joinDetails(
        asset?.assetTag,
        (hasOtherTemplates || !statusText) && templateName,
        statusText,
      )}
      badge={
        readiness === 'blocked' ? (
          <ReadinessBadge asset={asset} />
        ) : (
          <AssignmentBadge assignment={assignment} timeZone={timeZone} />
        )
      }
      onPress={onPress}
    />
  );
};

export default AssignmentRow;
