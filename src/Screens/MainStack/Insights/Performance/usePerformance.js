import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetPerformanceQuery} from '@api/insightsApi';
import {useLookup} from '@providers/LookupProvider';

/**
 * A user, a team or the total, with its metrics.
 * @typedef {{id: string, name: string, userId?: string, teamId?: string, metrics: object}} Subject
 */

export const TOTAL_ID = 'total';

/** A row is left out until the device has its user or team. */
const buildSubjects = (rows, recordsById, idName) =>
  rows
    .filter(({id}) => id in recordsById)
    .map(({id, ...metrics}) => ({
      id,
      [idName]: id,
      name: recordsById[id].name,
      metrics,
    }));

/** @returns {{subjects?: {total: Subject, users: Subject[], teams: Subject[]}, error?: object, refetch: Function}} */
export const usePerformance = scope => {
  const {t} = useTranslation();
  const usersById = useLookup('user').byId;
  const teamsById = useLookup('team').byId;
  const {currentData, error, isFetching, refetch} =
    useGetPerformanceQuery(scope);
  const {teamId} = scope;

  const subjects = useMemo(
    () =>
      currentData && {
        total: {
          id: TOTAL_ID,
          teamId,
          name: teamsById[teamId]?.name ?? t('performance.everyone'),
          metrics: currentData.total,
        },
        users: buildSubjects(currentData.users, usersById, 'userId'),
        teams: buildSubjects(currentData.teams, teamsById, 'teamId'),
      },
    [currentData, teamId, usersById, teamsById, t],
  );
  return {subjects, error: isFetching ? undefined : error, refetch};
};
