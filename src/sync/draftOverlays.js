/** A draft that finds its asset unsafe blocks that asset for its author while it is stored. */
import {isDraftBlocking} from '@domain/inspectionRules';
import {buildPatchOverlay} from '@domain/overlays';

const findsAssetUnsafe = (key, draft) =>
  (key.startsWith('inspection:') && isDraftBlocking(draft)) ||
  (key.startsWith('issue:') && draft.severity === 'critical');

/** Returns the overlay source of `draft`, which is null once deleted. See `buildWorkingSetStatements`. */
export const buildDraftSource = (key, draft) => ({
  id: key,
  sequence: 0,
  isUnsent: false,
  overlays:
    draft?.assetId && findsAssetUnsafe(key, draft)
      ? [buildPatchOverlay('asset', draft.assetId, {blockingDraftKey: key})]
      : [],
});

export const listDraftSources = async database => {
  const rows = await database.selectRows(
    'SELECT key, data FROM drafts ORDER BY updated_at_ms',
  );
  return rows.map(({key, data}) => buildDraftSource(key, JSON.parse(data)));
};

/** Returns the overlays of every stored draft, in the shape of `getAppliedOverlays`. */
export const listDraftOverlays = async database =>
  (await listDraftSources(database)).flatMap(({id, overlays, ...source}) =>
    overlays.map(overlay => ({...overlay, ...source, sourceId: id})),
  );
