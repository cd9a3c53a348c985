import {isPast} from '@utils/dates';

/** Returns the status of `user`, or `expired` if their invitation has expired. */
export const getDisplayStatus = ({status, active, invitationExpiresAt}) => {
  if (status === 'invited' && isPast(invitationExpiresAt)) {
    return 'expired';
  }
  // Only an Admin receives `status`.
  return status ?? (active ? 'active' : 'deactivated');
};
