import {
  useResendInvitationMutation,
  useSaveUserMutation,
  useSetTemporaryPasswordMutation,
} from '@api/organisationApi';
import {mergeListChanges} from '@utils/formChanges';
import {useListMerge} from '@utils/Hooks/useListMerge';
import {useRecordCreation} from '@utils/Hooks/useRecordSave';

/** Returns the `onSubmit` of the user form. `id` is absent for a new user. */
export const useUserSave = (id, initialValues) => {
  const [saveUser] = useSaveUserMutation();
  const [resendInvitation] = useResendInvitationMutation();
  const [setTemporaryPassword] = useSetTemporaryPasswordMutation();
  const mergeLists = useListMerge({
    entity: 'user',
    id,
    listMergers: {teamIds: mergeListChanges},
  });

  // `temporaryPassword` is null if an invitation has replaced it, and undefined if it is unchanged.
  const correctUser = async ({temporaryPassword, ...edit}) => {
    const user = await saveUser(edit).unwrap();
    if (temporaryPassword) {
      return setTemporaryPassword({id: user.id, temporaryPassword}).unwrap();
    }
    return temporaryPassword === null
      ? resendInvitation(user.id).unwrap()
      : user;
  };
  const {createRecord} = useRecordCreation(saveUser, correctUser);

  return async ({joinMethod, temporaryPassword = null, ...details}, changes) =>
    id
      ? saveUser({id, ...(await mergeLists(initialValues, changes))}).unwrap()
      : createRecord({...details, temporaryPassword});
};
