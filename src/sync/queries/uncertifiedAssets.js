import {joinConditions} from './records';

/**
 * Returns the unarchived assets that have never had a certificate which their category requires,
 * grouped as `GET /certificate-expiries` groups the others.
 */
export const listUncertifiedGroups = (database, siteId) => {
  const {sql, parameters} = joinConditions([
    ["asset.entity = 'asset' AND asset.status != 'archived'"],
    // The text search spares most rows from being parsed as JSON.
    [`instr(asset.data, '"certificateId":null')`],
    ["summary.value ->> 'certificateId' IS NULL"],
    siteId && ['asset.site_id = ?', siteId],
  ]);
  return database.selectData(
    `SELECT json_object(
       'certificateTypeId', summary.value ->> 'certificateTypeId',
       'requiredAt', summary.value ->> 'requiredAt',
       'siteId', asset.site_id,
       'categoryId', asset.data ->> 'categoryId',
       'assetIds', json_group_array(asset.id)
     ) AS data
     FROM records AS asset CROSS JOIN json_each(asset.data, '$.certificates') AS summary
     WHERE ${sql}
     GROUP BY asset.category, asset.site_id, summary.value ->> 'certificateTypeId'
     ORDER BY summary.value ->> 'requiredAt', asset.category`,
    parameters,
    ['asset'],
  );
};
