import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/Badges/StatusBadge';
import AssignmentListItem from '@screens/MainStack/Assignments/AssignmentListItem';
import {formatDate} from '@utils/dates';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';

/**
 * Shows an assignment as it counts in its period, whatever has happened to it since.
 * @param {import('@api/insightsApi').Schemas['CountedAssignment']} props.assignment
 */
const CountedAssignmentListItem = ({assignment, onSelect}) => {
  const {t} = useTranslation();
  const timeZone = useSiteTimeZone(assignment.countedSiteId);
  const isMissed = assignment.outcome === 'missed';
  const date = formatDate(assignment.countedDueAt, timeZone);
  return (
    <AssignmentListItem
      assignment={{
        ...assignment,
        dueAt: assignment.countedDueAt,
        siteId: assignment.countedSiteId,
        assigneeUserId: assignment.countedUserId,
        teamId: assignment.countedTeamId,
        ...(isMissed && {startedBy: null, completedBy: null}),
      }}
      stateBadge={
        isMissed && (
          <StatusBadge
            fill="overdue"
            icon="calendar-remove-outline"
            label={t('performance.missedOn', {date})}
          />
        )
      }
      onSelect={onSelect}
    />
  );
};

export default CountedAssignmentListItem;
