import {useLookup} from '@providers/LookupProvider';

/** Returns the names of the teams of `user`, separated by commas. */
export const useTeamNames = user =>
  useLookup('team')
    .list.filter(team => user.teamIds.includes(team.id))
    .map(team => team.name)
    .join(', ');
