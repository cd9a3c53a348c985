import {buildReadinessCondition} from './assets';

/**
 * Lists the blocked assets that `userId` has borrowed or issued, or must inspect, outside `excludedSiteId`.
 * @returns {Promise<{assetId: string, relation: 'assigned' | 'borrowed' | 'issued'}[]>}
 */
export const listOwnBlockedAssets = (
  database,
  {userId, teamIds, excludedSiteId, nowMs},
) => {
  const [blockedSql, ...blockedParameters] = buildReadinessCondition(
    'blocked',
    nowMs,
  );
  return database.selectRows(
    `SELECT id AS assetId, max(relation) AS relation FROM (
       SELECT asset_id AS own_asset_id, site_id AS own_site_id,
              iif(data ->> 'borrowerUserId' = ?, 'borrowed', 'issued') AS relation
       FROM records
       WHERE entity = 'loan' AND status != 'returned' AND ? IN (data ->> 'borrowerUserId', data ->> 'issuedBy')
       UNION ALL
       SELECT asset_id, site_id, 'assigned' FROM records
       WHERE entity = 'assignment' AND status != 'done' AND assignee_id IN (SELECT value FROM json_each(?))
     ) CROSS JOIN records ON entity = 'asset' AND id = own_asset_id
     WHERE own_site_id IS NOT ? AND ${blockedSql}
     GROUP BY id ORDER BY sort_key`,
    [
      userId,
      userId,
      JSON.stringify([userId, ...teamIds]),
      excludedSiteId,
      ...blockedParameters,
    ],
    ['asset', 'assignment', 'loan'],
  );
};
