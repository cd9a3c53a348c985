/** A foreign block applies another user's failure, or a finding in their draft, to this user's working set. */
import {isBlockOverlay} from '@domain/overlays';
import {buildFindingOverlay} from './draftOverlays';
import {listAppliedFailures} from './outboxStore';
import {listOwnFindings} from './queries/drafts';
import {buildWorkingSetStatements} from './workingSet';

const buildFailureBlock = entry => ({
  id: entry.id,
  overlays: entry.overlays.filter(isBlockOverlay),
  sequence: 0,
  isUnsent: entry.state !== 'acknowledged',
});

/** The id includes `savedAtMs`, so that an edit of the draft replaces the stored `reason`. */
const buildFindingBlock = (
  authorId,
  {draftKey, savedAtMs, assetId, reason},
) => ({
  id: [authorId, draftKey, savedAtMs, assetId].join(' '),
  overlays: [buildFindingOverlay({assetId, draftKey})],
  sequence: 0,
  isUnsent: true,
  finding: {authorId, draftKey, assetId, reason},
});

const listOwnBlocks = async database => {
  // Findings are read first, so that a draft that is submitted between the reads is in at least one.
  const findings = await listOwnFindings(database);
  const failures = await listAppliedFailures(database);
  return [
    ...findings.map(finding => buildFindingBlock(database.userId, finding)),
    ...failures.map(buildFailureBlock),
  ];
};

const listUnacknowledgedIds = async database =>
  (
    await database.selectRows(
      'SELECT id FROM foreign_blocks WHERE NOT is_acknowledged',
    )
  ).map(row => row.id);

const buildAcknowledgement = id => [
  'UPDATE foreign_blocks SET is_acknowledged = 1 WHERE id = ?',
  [id],
  ['foreignBlock'],
];

const buildInsertion = ({id, overlays, finding, isUnsent}) => [
  'INSERT OR REPLACE INTO foreign_blocks (id, overlays, finding, is_acknowledged) VALUES (?, ?, ?, ?)',
  [
    id,
    JSON.stringify(overlays),
    finding ? JSON.stringify(finding) : null,
    Number(!isUnsent),
  ],
  ['foreignBlock'],
];

/**
 * Applies the unsent failures and the findings in `otherDatabases` to `database`. One that has since
 * been sent or removed stays applied until the next pull brings the server's own state of the asset.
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
    const endedIds = storedIds.filter(
      id => !blocks.some(block => block.id === id && block.isUnsent),
    );
    const newBlocks = blocks.filter(
      ({id, isUnsent}) => (isUnsent || includesSent) && !storedIds.includes(id),
    );
    return [
      ...endedIds.map(buildAcknowledgement),
      ...newBlocks.map(buildInsertion),
      ...(await buildWorkingSetStatements(database, {sources: newBlocks})),
    ];
  });
