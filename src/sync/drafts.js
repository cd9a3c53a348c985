/** Unsubmitted forms. A key is `<kind>:<id>`, such as `inspection:<assetId>`. */
import {buildDraftSource, listDraftSources} from './draftOverlays';
import {getRecord} from './queries/records';
import {buildWorkingSetStatements} from './workingSet';

export const getDraft = async (database, key) =>
  (
    await database.selectData('SELECT data FROM drafts WHERE key = ?', [key])
  )[0] ?? null;

export const hasDraft = async (database, key) =>
  (await getDraft(database, key)) !== null;

const getBlockedAssetId = source => source.overlays[0]?.id;

/** Stores `draft`. An asset's row is written only when the draft starts or stops blocking it. */
export const saveDraft = (database, key, draft, options) =>
  database.runTransaction(async () => {
    const source = buildDraftSource(key, draft);
    const storedSource = buildDraftSource(key, await getDraft(database, key));
    const hasBlockChanged =
      getBlockedAssetId(source) !== getBlockedAssetId(storedSource);
    return [
      [
        'INSERT OR REPLACE INTO drafts (key, data, updated_at_ms) VALUES (?, ?, ?)',
        [key, JSON.stringify(draft), Date.now()],
      ],
      ...(hasBlockChanged
        ? await buildWorkingSetStatements(database, {sources: [source]})
        : []),
    ];
  }, options);

export const buildDraftDeletion = key => [
  'DELETE FROM drafts WHERE key = ?',
  [key],
];

export const deleteDraft = (database, key) =>
  database.runTransaction(async () => [
    buildDraftDeletion(key),
    ...(await buildWorkingSetStatements(database, {
      sources: [buildDraftSource(key, null)],
    })),
  ]);

/** Version 1.0.0 stored drafts without applying their blocks. Writes nothing if none is missing. */
export const applyMissingDraftBlocks = database =>
  database.runTransaction(async () => {
    const sources = [];
    for (const source of await listDraftSources(database)) {
      const asset = await getRecord(
        database,
        'asset',
        getBlockedAssetId(source),
      );
      if (asset && !asset.blockingDraftKey) {
        sources.push(source);
      }
    }
    return buildWorkingSetStatements(database, {sources});
  });
