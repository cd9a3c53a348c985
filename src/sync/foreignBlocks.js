import {listAppliedFailures} from './outboxStore';
import {isBlockOverlay} from '@domain/overlays';
import {buildWorkingSetStatements} from './workingSet';

const listOwnBlocks = async database =>
  (await listAppliedFailures(database)).map(entry => ({
    id: entry.id,
    overlays: entry.overlays.filter(isBlockOverlay),
    sequence: 0,
    isUnsent: entry.state !== 'acknowledged',
  }));

const listUnacknowledgedIds = async database =>
  (
    await database.selectRows(
      'SELECT id FROM foreign_blocks WHERE NOT is_acknowledged',
    )
  ).map(row => row.id);

/**
 * Applies the unsent failures in `otherDatabases` to `database`. A failure that has
 * since been sent stays applied until the next pull brings the server's own block.
 * Nothing is written if nothing has changed, so the app still opens on a full disk.
 *
 * @param {boolean} [options.includesSent] also applies sent failures that their author has not pulled back
 */
export const copyForeignBlocks = (
  database,
  otherDatabases,
  {includesSent = false} = {},
) =>
  database.runTransaction(async () => {
    const blocks = (
      await Promise.all(otherDatabases.map(listOwnBlocks))
    ).flat();
    const storedIds = await listUnacknowledgedIds(database);
    const sentIds = storedIds.filter(
      id => !blocks.some(block => block.id === id && block.isUnsent),
    );
    const newBlocks = blocks.filter(
      ({id, isUnsent}) => (isUnsent || includesSent) && !storedIds.includes(id),
    );
    return [
      ...sentIds.map(id => [
        'UPDATE foreign_blocks SET is_acknowledged = 1 WHERE id = ?',
        [id],
      ]),
      ...newBlocks.map(({id, overlays, isUnsent}) => [
        'INSERT OR REPLACE INTO foreign_blocks (id, overlays, is_acknowledged) VALUES (?, ?, ?)',
        [id, JSON.stringify(overlays), Number(!isUnsent)],
      ]),
      ...(await buildWorkingSetStatements(database, {sources: newBlocks})),
    ];
  });
