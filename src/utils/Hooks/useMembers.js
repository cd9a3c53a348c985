import {useMemo} from 'react';
import {isOutsideBorrower} from '@domain/borrowers';
import {useLookup} from '@providers/LookupProvider';

/** The users who can be given work: all but the borrowers without a sign-in. It includes deactivated users. */
export const useMembers = () => {
  const users = useLookup('user').list;
  return useMemo(() => users.filter(user => !isOutsideBorrower(user)), [users]);
};
