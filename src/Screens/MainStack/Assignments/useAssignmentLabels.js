import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {formatDaysAgo, formatTime, getDayOffset} from '@utils/dates';
import {getAssignmentState} from '@domain/assignmentState';

/** Resolves the ids in `assignment` to the text that screens show. */
export const useAssignmentLabels = assignment => {
  const {t} = useTranslation();
  const currentUser = useCurrentUser();
  const {list: users, byId: usersById} = useLookup('user');
  const team = useLookup('team').byId[assignment.teamId];
  const site = useLookup('site').byId[assignment.siteId];
  const template = useLookup('template').byId[assignment.templateId];

  const describeActor = (action, userId) =>
    userId &&
    t(`assignment.${action}${userId === currentUser.id ? 'ByYou' : 'By'}`, {
      name: usersById[userId]?.name,
    });

  const describeTeam = ({id, name}) =>
    users.some(user => user.active && user.teamIds.includes(id))
      ? name
      : t('assignment.emptyTeam', {name});

  const describeMissedTime = ({dueAt}, timeZone) =>
    t('assignment.dueWhen', {
      when:
        getDayOffset(dueAt, timeZone) === 0
          ? formatTime(dueAt, timeZone)
          : formatDaysAgo(dueAt, timeZone),
    });
  const isOverdue =
    getAssignmentState(assignment, site?.timeZone) === 'overdue';

  return {
    overdueText: isOverdue
      ? describeMissedTime(assignment, site?.timeZone)
      : null,
    siteName: site?.name,
    timeZone: site?.timeZone,
    templateName: template?.name,
    assigneeName:
      usersById[assignment.assigneeUserId]?.name ??
      (team && describeTeam(team)) ??
      t('assignment.unassigned'),
    startedByText: describeActor('started', assignment.startedBy),
    doneByText: describeActor('done', assignment.completedBy),
  };
};
