/** Unsubmitted forms. A key is `<kind>:<id>`, such as `loanReturn:<loanId>`. */
import {getCurrentTime} from '@utils/clock';
import {NO_ENTITIES} from './localDatabase';
import {buildDraftSource} from './overlaySources';
import {OWN_USER_ID} from './userDatabase';
import {buildWorkingSetStatements} from './workingSet';

const getDraftRow = async (database, key) => {
  const [row = null] = await database.selectRows(
    'SELECT data, is_escalated FROM drafts WHERE key = ?',
    [key],
    ['draft'],
  );
  return row;
};

export const getDraft = async (database, key) => {
  const row = await getDraftRow(database, key);
  return row && JSON.parse(row.data);
};

export const hasDraft = async (database, key) =>
  (await getDraftRow(database, key)) !== null;

/** Returns the statement that stores `draft`, or deletes it if it is null. */
export const buildDraftStatement = (key, draft, entities = ['draft']) =>
  draft
    ? [
        'INSERT OR REPLACE INTO device_drafts (user_id, key, data, updated_at_ms) VALUES (?, ?, ?, ?)',
        [OWN_USER_ID, key, JSON.stringify(draft), getCurrentTime()],
        entities,
      ]
    : [
        'DELETE FROM device_drafts WHERE user_id = ? AND key = ?',
        [OWN_USER_ID, key],
        entities,
      ];

const buildBlockStatements = (
  database,
  {authorId = database.userId, key, draft},
) =>
  buildWorkingSetStatements(database, {
    sources: [buildDraftSource({authorId, key, draft})],
  });

const hasSameBlocks = (key, firstDraft, secondDraft) =>
  JSON.stringify(buildDraftSource({key, draft: firstDraft}).overlays) ===
  JSON.stringify(buildDraftSource({key, draft: secondDraft}).overlays);

/** Stores `draft`. It runs on each keystroke, so an edit that blocks the same assets re-runs no live query. */
export const saveDraft = (database, key, draft) =>
  database.runTransaction(async () => {
    const row = await getDraftRow(database, key);
    if (
      row &&
      !row.is_escalated &&
      hasSameBlocks(key, JSON.parse(row.data), draft)
    ) {
      return [buildDraftStatement(key, draft, NO_ENTITIES)];
    }
    return [
      buildDraftStatement(key, draft),
      ...(await buildBlockStatements(database, {key, draft})),
    ];
  });

export const deleteDraft = (database, key) =>
  database.runTransaction(async () => [
    buildDraftStatement(key, null),
    ...(await buildBlockStatements(database, {key, draft: null})),
  ]);

/** Keeps the draft for its author but lifts its blocks, because another user has reported its findings. */
export const markDraftEscalated = (database, authorId, key) =>
  database.runTransaction(async () => [
    [
      'UPDATE device_drafts SET is_escalated = 1 WHERE user_id = ? AND key = ?',
      [authorId, key],
      ['draft'],
    ],
    ...(await buildBlockStatements(database, {authorId, key, draft: null})),
  ]);
