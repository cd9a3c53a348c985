import {useLookup} from '@providers/LookupProvider';

export const useActiveMembers = teamId =>
  useLookup('user').list.filter(
    user => user.active && user.teamIds.includes(teamId),
  );
