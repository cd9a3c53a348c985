/** Unsubmitted forms. A key is `<kind>:<id>`, such as `loanReturn:<loanId>`. */
import {getCurrentTime} from '@utils/clock';
import {buildDraftSource} from './draftOverlays';
import {NO_ENTITIES} from './localDatabase';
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
        'INSERT OR REPLACE INTO drafts (key, data, updated_at_ms) VALUES (?, ?, ?)',
        [key, JSON.stringify(draft), getCurrentTime()],
        entities,
      ]
    : ['DELETE FROM drafts WHERE key = ?', [key], entities];

const buildBlockStatements = (database, key, draft) =>
  buildWorkingSetStatements(database, {
    sources: [buildDraftSource(key, draft)],
  });

const hasSameBlocks = (key, firstDraft, secondDraft) =>
  JSON.stringify(buildDraftSource(key, firstDraft)) ===
  JSON.stringify(buildDraftSource(key, secondDraft));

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
      ...(await buildBlockStatements(database, key, draft)),
    ];
  });

export const deleteDraft = (database, key) =>
  database.runTransaction(async () => [
    buildDraftStatement(key, null),
    ...(await buildBlockStatements(database, key, null)),
  ]);

/** Keeps the draft for its author but lifts its blocks, because another user has reported its findings. */
export const markDraftEscalated = (database, key) =>
  database.runTransaction(async () => [
    ['UPDATE drafts SET is_escalated = 1 WHERE key = ?', [key], ['draft']],
    ...(await buildBlockStatements(database, key, null)),
  ]);
