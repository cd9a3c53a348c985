import {useCurrentUser} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';

/** Whether no other Admin can answer the current user's request. An unaccepted invitation does not count. */
export const useIsSoleAdmin = () => {
  const {id, role} = useCurrentUser();
  const hasOtherAdmin = useLookup('user').list.some(
    user =>
      user.id !== id &&
      user.role === 'admin' &&
      user.active &&
      user.status !== 'invited',
  );
  return role === 'admin' && !hasOtherAdmin;
};
