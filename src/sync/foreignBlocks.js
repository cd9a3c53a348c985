import {listUnsentEntries} from './outboxStore';
import {isBlockOverlay} from './overlays';
import {buildWorkingSetStatements} from './workingSet';

const listUnsentBlocks = async database =>
  (await listUnsentEntries(database))
    .filter(entry => entry.isBlocking)
    .map(entry => ({
      id: entry.id,
      overlays: entry.overlays.filter(isBlockOverlay),
      sequence: 0,
      isUnsent: true,
    }));

/**
 * Applies the unsent failures in `otherDatabases` to `database`. A failure that has
 * since been sent stays applied until the next pull brings the server's own block.
 */
export const copyForeignBlocks = (database, otherDatabases) =>
  database.runTransaction(async () => {
    const blocks = (
      await Promise.all(otherDatabases.map(listUnsentBlocks))
    ).flat();
    return [
      ['UPDATE foreign_blocks SET is_acknowledged = 1'],
      ...blocks.map(({id, overlays}) => [
        'INSERT OR REPLACE INTO foreign_blocks (id, overlays) VALUES (?, ?)',
        [id, JSON.stringify(overlays)],
      ]),
      ...(await buildWorkingSetStatements(database, {sources: blocks})),
    ];
  });
