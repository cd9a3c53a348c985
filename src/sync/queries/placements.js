import {buildNameKey} from '@domain/categories';
import {isInScope} from '@domain/placements';
import {sortNaturally} from '@utils/naturalOrder';

const UNARCHIVED_ASSETS =
  "records WHERE entity = 'asset' AND status != 'archived'";

/** Returns the `{id, loanDueAt}` and placement of each unarchived asset in `scope`, in name order. */
export const listAssetsInScope = async (database, scope) => {
  const rows = await database.selectRows(
    `SELECT id, site_id AS siteId, data ->> 'location' AS location, data ->> 'loanDueAt' AS loanDueAt
     FROM ${UNARCHIVED_ASSETS} AND site_id = ? ORDER BY sort_key, id`,
    [scope.siteId],
    ['asset'],
  );
  return rows.filter(row => isInScope(scope, row));
};

/** Returns each distinct `{siteId, location}` of the unarchived assets that have a location. */
export const listLocations = async database => {
  const rows = await database.selectRows(
    `SELECT DISTINCT site_id AS siteId, data ->> 'location' AS location
     FROM ${UNARCHIVED_ASSETS} AND location != ''`,
    [],
    ['asset'],
  );
  const rowsByKey = new Map(
    rows.map(row => [`${row.siteId}:${buildNameKey(row.location)}`, row]),
  );
  return sortNaturally([...rowsByKey.values()], row => row.location);
};
