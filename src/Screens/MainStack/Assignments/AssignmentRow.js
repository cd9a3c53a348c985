import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import Thumbnail from '@components/Media/Thumbnail';
import {formatDaysAgo} from '@utils/dates';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {joinDetails} from '@utils/text';
import AssignmentBadge from './AssignmentBadge';
import {getAssignmentState} from './assignmentState';
import {useAssignmentLabels} from './useAssignmentLabels';

/** An open assignment inside a `SectionCard`. */
const AssignmentRow = ({assignment, showsAssignee = false, onPress}) => {
  const {t} = useTranslation();
  const asset = useLocalRecord('asset', assignment.assetId);
  const {timeZone, assigneeName, startedByText, templateName} =
    useAssignmentLabels(assignment);
  const ownDetail =
    getAssignmentState(assignment, timeZone) === 'overdue'
      ? t('assignment.dueWhen', {
          when: formatDaysAgo(assignment.dueAt, timeZone),
        })
      : templateName;

  return (
    <ListRow
      leading={<Thumbnail mediaKey={asset?.photoKeys[0]} />}
      title={asset?.name}
      subtitle={joinDetails(
        asset?.assetTag,
        startedByText ?? (showsAssignee ? assigneeName : ownDetail),
      )}
      trailing={<AssignmentBadge assignment={assignment} timeZone={timeZone} />}
      onPress={onPress}
    />
  );
};

export default AssignmentRow;
