export const ROSTER_ROUTES = {
  ROSTER: 'Roster',
  UNLOCK_USER: 'UnlockUser',
};
