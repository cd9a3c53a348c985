import {useTranslation} from 'react-i18next';
import {isOutsideBorrower} from '@domain/borrowers';
import {findUserRestrictionCause} from '@domain/qualifications';
import {useLookup} from '@providers/LookupProvider';
import {getCurrentTime} from '@utils/clock';
import {describeUserRestriction} from '@utils/describeQualification';
import {describeUserRole} from '@utils/describeUserRole';
import {useUserStates} from '@utils/Hooks/useUserRestrictions';
import {joinLines} from '@utils/text';

/** Returns an option for each active user. Those who may not use all of `assets` come last, with the reason. */
export const useBorrowerOptions = assets => {
  const {t} = useTranslation();
  const activeUsers = useLookup('user').list.filter(user => user.active);
  const getUserState = useUserStates();
  const at = getCurrentTime();

  const describeRefusal = user => {
    const cause = findUserRestrictionCause(user, {at, until: at});
    return (
      cause &&
      t('qualifications.notAuthorised', {
        reason: describeUserRestriction(cause, user),
      })
    );
  };
  const options = activeUsers.map(user => {
    const refusal = assets
      .map(asset => describeRefusal(getUserState(asset, user.id)))
      .find(Boolean);
    const origin = isOutsideBorrower(user)
      ? describeUserRole(user)
      : user.company;
    return {
      value: user.id,
      label: user.name,
      hint: joinLines(origin, refusal),
      refusal,
    };
  });
  return [
    ...options.filter(({refusal}) => !refusal),
    ...options.filter(({refusal}) => refusal),
  ];
};
