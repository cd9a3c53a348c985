import {isPast} from '@utils/dates';

/** Returns the status of `user`, or `expired` or `undelivered` for such an invitation. */
export const getDisplayStatus = ({
  status,
  active,
  invitationExpiresAt,
  hasInvitationFailed,
}) => {
  if (status === 'invited' && isPast(invitationExpiresAt)) {
    return 'expired';
  }
  if (status === 'invited' && hasInvitationFailed) {
    return 'undelivered';
  }
  // Only an Admin receives `status`.
  return status ?? (active ? 'active' : 'deactivated');
};
