import {getDayOffset, getLocalMoment, isPast} from '@utils/dates';

export const isAssignmentOpen = ({status}) =>
  status !== 'done' && status !== 'cancelled';

/** The server gives this `dueAt` to an assignment that waits for a meter reading. */
const UNDATED_DUE_AT_MS = Date.UTC(2199, 11, 31);

export const isAssignmentUndated = ({dueAt}) =>
  Date.parse(dueAt) === UNDATED_DUE_AT_MS;

export const isAssignedTo = ({assigneeUserId, teamId}, user) =>
  assigneeUserId === user.id || user.teamIds.includes(teamId);

/**
 * True if an inspection made at `timestamp` with the template of `assignment` completes it without
 * naming it. A one-off assignment qualifies only from the start of its due day in `timeZone`.
 */
export const isCompletedImplicitly = (
  {isRecurring, dueAt},
  {timestamp, timeZone},
) =>
  isRecurring ||
  getLocalMoment(dueAt, timeZone).startOf('day').isSameOrBefore(timestamp);

/** @returns {'done' | 'doneLate' | 'cancelled' | 'overdue' | 'today' | 'upcoming'} */
export const getAssignmentState = ({status, dueAt, completedAt}, timeZone) => {
  if (status === 'done') {
    return Date.parse(completedAt) > Date.parse(dueAt) ? 'doneLate' : 'done';
  }
  if (status === 'cancelled') {
    return status;
  }
  if (status === 'overdue' || isPast(dueAt)) {
    return 'overdue';
  }
  return getDayOffset(dueAt, timeZone) === 0 ? 'today' : 'upcoming';
};
