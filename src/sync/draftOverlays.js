/** A stored draft blocks each asset that it finds unsafe. foreignBlocks.js extends that to the device's other users. */
import {listDraftFindings} from '@domain/draftFindings';
import {buildPatchOverlay} from '@domain/overlays';
import {listOwnFindings} from './queries/drafts';

export const buildFindingOverlay = ({assetId, draftKey}) =>
  buildPatchOverlay('asset', assetId, {blockingDraftKey: draftKey});

/** Returns the overlay source of `draft`, which is null once deleted. See `buildWorkingSetStatements`. */
export const buildDraftSource = (draftKey, draft) => ({
  id: draftKey,
  sequence: 0,
  isUnsent: false,
  overlays: listDraftFindings(draftKey, draft).map(({assetId}) =>
    buildFindingOverlay({assetId, draftKey}),
  ),
});

/** Returns the overlays of every stored draft, in the shape of `getAppliedOverlays`. */
export const listDraftOverlays = async database =>
  (await listOwnFindings(database)).map(finding => ({
    ...buildFindingOverlay(finding),
    sourceId: finding.draftKey,
    sequence: 0,
    isUnsent: false,
  }));
