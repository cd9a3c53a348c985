import {isPast} from '@utils/dates';

/** Returns the status of `user`, or `expired` if their invitation has expired. */
export const getDisplayStatus = ({status, active, invitationExpiresAt}) => {
  if (status === 'invited' && isPast(invitationExpiresAt)) {
    return 'expired';
  }
  // `status` is null until a newly promoted Admin's full pull has finished.
  return status ?? (active ? 'active' : 'deactivated');
};
