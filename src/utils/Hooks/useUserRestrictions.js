import {useMemo} from 'react';
import {findUserBlock} from '@domain/qualifications';
import {getReadiness, listRestrictions} from '@domain/restrictions';
import {useCurrentUser, useSyncStatus} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {getCurrentTime} from '@utils/clock';
import {describeUserRestriction} from '@utils/describeQualification';
import {useCurrentMinute} from './useCurrentMinute';

const groupByUserId = qualifications => {
  const rowsByUserId = {};
  for (const row of qualifications) {
    (rowsByUserId[row.userId] ??= []).push(row);
  }
  return rowsByUserId;
};

/**
 * Returns `getUserState(asset, userId)`, whose result is a `UserState` with the names that word it.
 * Staff replicate only their own qualifications, so they can evaluate no other user.
 */
export const useUserStates = () => {
  const currentUserId = useCurrentUser().id;
  const categoriesById = useLookup('category').byId;
  const sitesById = useLookup('site').byId;
  const usersById = useLookup('user').byId;
  const typesById = useLookup('qualificationType').byId;
  const qualifications = useLookup('qualification').list;
  const isUnsynced = useSyncStatus(status => status.lastSyncedAt === null);
  const rowsByUserId = useMemo(
    () => groupByUserId(qualifications),
    [qualifications],
  );
  return (asset, userId) => ({
    requiredTypeIds:
      categoriesById[asset.categoryId]?.qualificationTypeIds ?? [],
    qualifications: rowsByUserId[userId] ?? [],
    timeZone: sitesById[asset.siteId]?.timeZone,
    name: usersById[userId]?.name,
    isCurrentUser: userId === currentUserId,
    isUnsynced,
    typesById,
  });
};

/**
 * As `useRestrictions`, with those of the user with `userId`, by default the current user.
 * `userBlockReason` is a sentence if that user is not authorised to use `asset`.
 */
export const useUserRestrictions = (asset, userId) => {
  const currentUserId = useCurrentUser().id;
  const getUserState = useUserStates();
  useCurrentMinute();
  if (!asset) {
    return {restrictions: []};
  }
  const user = getUserState(asset, userId ?? currentUserId);
  const restrictions = listRestrictions(asset, {at: getCurrentTime(), user});
  const userBlock = findUserBlock(restrictions);
  return {
    restrictions,
    readiness: getReadiness(restrictions),
    user,
    userBlockReason: userBlock && describeUserRestriction(userBlock, user),
  };
};
