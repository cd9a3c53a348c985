import {listUnsentEntriesOfAllUsers} from '../outboxStore';

/**
 * Says what the server has refused, if that stops the unsent record with `recordId` from being sent.
 * @returns {Promise<'record' | 'dependency' | null>}
 */
export const findRefusal = async (database, recordId) => {
  const entries = await listUnsentEntriesOfAllUsers(database);
  const refusedIds = new Set(
    entries.filter(({state}) => state === 'refused').map(({id}) => id),
  );
  // A failed inspection also creates an issue, and a return changes its loan.
  const recordEntries = entries.filter(
    ({id, overlays}) =>
      id === recordId || overlays.some(overlay => overlay.id === recordId),
  );
  if (recordEntries.some(({id}) => refusedIds.has(id))) {
    return 'record';
  }
  return recordEntries.some(({dependencyId}) => refusedIds.has(dependencyId))
    ? 'dependency'
    : null;
};
