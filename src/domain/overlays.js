/**
 * An overlay is the local effect of an outbox entry on one record. It stays applied
 * until a pull that began after the server's acknowledgement has finished.
 */
import {applyAssetOperation} from './assetOperations';

/** Shows `record` until the server's copy arrives. */
export const buildCreateOverlay = (entity, record) => ({
  entity,
  id: record.id,
  record,
});

/** Overrides fields of an existing record. */
export const buildPatchOverlay = (entity, id, patch) => ({entity, id, patch});

/** Applies one of the operations in assetOperations.js, given as `{type, ...parameters}`. */
export const buildOperationOverlay = (assetId, operation) => ({
  entity: 'asset',
  id: assetId,
  operation,
});

export const buildSightingOverlay = (assetId, sighting) =>
  buildOperationOverlay(assetId, {type: 'recordSighting', sighting});

/** Takes an asset out of service for every user of this device. Its entry cannot be discarded. */
export const buildBlockOverlay = (assetId, {reason, blockedAt}) =>
  buildPatchOverlay('asset', assetId, {localBlock: {reason, blockedAt}});

export const isBlockOverlay = ({patch}) =>
  Boolean(patch?.localBlock || patch?.missingSince);

const isBlocked = ({status}) =>
  status === 'archived' || status === 'out_of_service';

/** An overlay can block an asset or change its loan, but never clears the server's block. */
const deriveAssetStatus = asset => {
  if (isBlocked(asset)) {
    return asset;
  }
  if (asset.localBlock || asset.missingSince) {
    return {
      ...asset,
      status: 'out_of_service',
      statusChangedAt: asset.localBlock?.blockedAt ?? asset.missingSince,
    };
  }
  return {...asset, status: asset.loanDueAt ? 'on_loan' : 'available'};
};

const applyOverlay = (record, overlay) => {
  const baseRecord = record ?? overlay.record;
  if (!baseRecord) {
    return null;
  }
  const patchedRecord = {
    ...(overlay.operation
      ? applyAssetOperation(baseRecord, overlay.operation)
      : baseRecord),
    ...overlay.patch,
    isUnsent: Boolean(baseRecord.isUnsent || overlay.isUnsent),
  };
  return overlay.entity === 'asset'
    ? deriveAssetStatus(patchedRecord)
    : patchedRecord;
};

/** `isBlockUnsubmitted` marks an asset that only a draft keeps out of service. */
const applyDraftBlock = record =>
  record?.blockingDraftKey && !isBlocked(record)
    ? {...record, status: 'out_of_service', isBlockUnsubmitted: true}
    : record;

/** Returns the record that screens show, or null if there is none. */
export const applyOverlays = (serverRecord, overlays) =>
  applyDraftBlock(overlays.reduce(applyOverlay, serverRecord));
