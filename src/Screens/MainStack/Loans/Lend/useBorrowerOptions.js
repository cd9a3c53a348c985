import {useTranslation} from 'react-i18next';
import {findUserRestrictionCause} from '@domain/qualifications';
import {useLookup} from '@providers/LookupProvider';
import {getCurrentTime} from '@utils/clock';
import {describeUserRestriction} from '@utils/describeQualification';
import {useUserStates} from '@utils/Hooks/useUserRestrictions';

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
  const options = activeUsers.map(({id, name}) => ({
    value: id,
    label: name,
    hint: assets
      .map(asset => describeRefusal(getUserState(asset, id)))
      .find(Boolean),
  }));
  return [
    ...options.filter(({hint}) => !hint),
    ...options.filter(({hint}) => hint),
  ];
};
