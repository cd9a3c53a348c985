/**
 * A finished pull supersedes the overlays of the entries that were acknowledged before it, but only in the
 * scopes that it covered. A copy in any other scope keeps them as `sentOverlays` until that scope is pulled.
 */
import {buildAppliedStatement} from './outboxStore';
import {getRecordKey} from './queries/records';
import {listScopeStates} from './scopeStates';
import {groupOverlays, listCopies, selectCopies} from './workingSet';

const listUnpulledCopies = async (database, entries, pulledScopes) => {
  const unpulledScopes = (await listScopeStates(database))
    .map(state => state.name)
    .filter(scope => !pulledScopes.includes(scope));
  const overlaysByKey = groupOverlays(entries);
  const copies = await listCopies(
    database,
    entries.flatMap(entry => entry.overlays),
  );
  return copies
    .filter(copy => unpulledScopes.includes(copy.scope))
    .map(copy => ({
      ...copy,
      sentOverlays: [
        ...(copy.sentOverlays ?? []),
        ...overlaysByKey.get(getRecordKey(copy)),
      ],
    }));
};

const listPulledCopies = async (database, pulledScopes) => {
  const copies = await selectCopies(
    database,
    'device_records WHERE sent_overlays IS NOT NULL AND scope IN (SELECT value FROM json_each(?))',
    [JSON.stringify(pulledScopes)],
  );
  return copies.map(copy => ({...copy, sentOverlays: null}));
};

/** Resolves to `statements`, and to the `changes` and `sources` to pass to `buildWorkingSetStatements`. */
export const buildOverlayRemoval = async (database, entries, pulledScopes) => ({
  statements: entries.map(({id}) => buildAppliedStatement(id, false)),
  sources: entries.map(entry => ({...entry, overlays: []})),
  changes: [
    ...(await listUnpulledCopies(database, entries, pulledScopes)),
    ...(await listPulledCopies(database, pulledScopes)),
  ],
});
