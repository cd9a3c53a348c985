import {v4 as generateUuid} from 'uuid';
import {getCurrentTimestamp} from '@utils/clock';
import {addIds, removeId} from './assetSelection';
import {buildNameKey} from './categories';
import {buildSightingOverlay} from './overlays';
import {isInScope} from './placements';
import {isArchived} from './restrictions';
import {isEarlier} from './timestamps';
import {INVENTORY_ORDERING_KEY} from './transfers';

export const buildStocktakeKey = ({siteId, location}) =>
  `stocktake:${siteId}:${buildNameKey(location)}`;

export const createStocktakeDraft = ({siteId, location}) => ({
  siteId,
  location,
  startedAt: getCurrentTimestamp(),
  assetIds: [],
  // Those of `assetIds` that were archived, or listed elsewhere, when they were scanned.
  unlistedIds: [],
});

export const isListedIn = (scope, asset) =>
  isInScope(scope, asset) && !isArchived(asset);

/** Returns the changed fields of `draft`. */
export const addScan = (draft, asset) => ({
  assetIds: addIds(draft.assetIds, [asset.id]),
  unlistedIds: isListedIn(draft, asset)
    ? draft.unlistedIds
    : addIds(draft.unlistedIds, [asset.id]),
});

/** Returns the changed fields of `draft`. */
export const removeScan = (draft, assetId) => ({
  assetIds: removeId(draft.assetIds, assetId),
  unlistedIds: removeId(draft.unlistedIds, assetId),
});

/**
 * Returns the result so far, in the fields of the API's stocktake.
 * @param {{id: string, loanDueAt: ?string}[]} listedAssets those now listed in the scope of `draft`
 */
export const computeStocktakeResult = (draft, listedAssets) => {
  const scannedIds = new Set(draft.assetIds);
  const listedIds = new Set(listedAssets.map(({id}) => id));
  const unscannedAssets = listedAssets.filter(({id}) => !scannedIds.has(id));
  const missingAssets = unscannedAssets.filter(({loanDueAt}) => !loanDueAt);
  const unexpectedAssetIds = draft.unlistedIds.filter(id => !listedIds.has(id));
  return {
    foundCount: scannedIds.size - unexpectedAssetIds.length,
    missingAssetIds: missingAssets.map(({id}) => id),
    unexpectedAssetIds,
    onLoanCount: unscannedAssets.length - missingAssets.length,
  };
};

/** A finished stocktake says nothing about an asset that was seen or moved after it. */
export const isResultOutdated = (asset, {submittedAt}) =>
  isEarlier(submittedAt, asset.lastSeen?.seenAt) ||
  isEarlier(submittedAt, asset.movedAt);

/** @returns {import('@sync/outboxStore').NewOutboxEntry} */
export const buildStocktakeEntry = ({
  siteId,
  location,
  startedAt,
  assetIds,
}) => {
  const sighting = {seenAt: startedAt, seenIn: 'stocktake', siteId, location};
  const submittedAt = getCurrentTimestamp();
  return {
    id: generateUuid(),
    kind: 'stocktake',
    orderingKey: INVENTORY_ORDERING_KEY,
    url: '/stocktakes',
    body: {siteId, location, assetIds, startedAt, submittedAt},
    overlays: assetIds.map(assetId => buildSightingOverlay(assetId, sighting)),
  };
};
