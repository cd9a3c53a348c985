/** Unsubmitted forms. A key is `<kind>:<id>`, such as `inspection:<assetId>`. */

export const getDraft = async (database, key) =>
  (
    await database.selectData('SELECT data FROM drafts WHERE key = ?', [key])
  )[0] ?? null;

export const hasDraft = async (database, key) =>
  (await getDraft(database, key)) !== null;

export const saveDraft = (database, key, draft, options) =>
  database.runStatement(
    'INSERT OR REPLACE INTO drafts (key, data, updated_at_ms) VALUES (?, ?, ?)',
    [key, JSON.stringify(draft), Date.now()],
    options,
  );

export const buildDraftDeletion = key => [
  'DELETE FROM drafts WHERE key = ?',
  [key],
];

export const deleteDraft = (database, key) =>
  database.runStatement(...buildDraftDeletion(key));
