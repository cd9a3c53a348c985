import {listUnsentEntriesOfAllUsers} from './outboxStore';

/**
 * The server has the record of an unsent entry if the response was lost, or if the entry is replayed after a
 * restore whose backup holds it. A scope that has not been pulled since that restore has an earlier epoch.
 */
const listPulledEntryIds = async database => {
  const rows = await database.selectRows(
    `SELECT entry.id FROM device_outbox AS entry
     CROSS JOIN device_records AS record ON record.entity IN ('issue', 'loan', 'user') AND record.id = entry.id
     JOIN scopes ON scopes.name = record.scope
     JOIN scopes AS register ON register.name = 'register:' || entry.org_id AND register.epoch = scopes.epoch
     WHERE entry.state IN ('pending', 'refused') AND record.server_data IS NOT NULL AND NOT record.is_obsolete`,
    [],
    ['outboxEntry', 'issue', 'loan', 'user'],
  );
  return rows.map(row => row.id);
};

/**
 * Returns the unsent entries of all users. Each has `isOnServer`, and as `dependencies` the entries that it
 * waits for: a return can wait for its loan, and so for that loan's outside borrower.
 */
export const listEntriesWithDependencies = async database => {
  const entries = await listUnsentEntriesOfAllUsers(database);
  const pulledIds = new Set(await listPulledEntryIds(database));
  const entriesById = new Map(entries.map(entry => [entry.id, entry]));

  const listDependencies = ({dependencyId}) => {
    const dependency = entriesById.get(dependencyId);
    return dependency && !pulledIds.has(dependencyId)
      ? [dependency, ...listDependencies(dependency)]
      : [];
  };

  return entries.map(entry => ({
    ...entry,
    isOnServer: pulledIds.has(entry.id),
    dependencies: listDependencies(entry),
  }));
};
