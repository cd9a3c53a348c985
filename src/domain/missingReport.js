import {v4 as generateUuid} from 'uuid';
import {getCurrentTimestamp} from '@utils/clock';
import {buildPatchOverlay} from './overlays';
import {isArchived} from './restrictions';

export const canReportMissing = asset =>
  !asset.missingSince && !isArchived(asset);

/** @returns {import('@sync/outboxStore').NewOutboxEntry} */
export const buildMissingReportEntry = ({
  id = generateUuid(),
  assetIds,
  note = '',
  reportedAt = getCurrentTimestamp(),
}) => ({
  id,
  kind: 'missingReport',
  assetId: assetIds[0],
  url: '/missing-reports',
  body: {assetIds, note, reportedAt},
  overlays: assetIds.map(assetId =>
    buildPatchOverlay('asset', assetId, {missingSince: reportedAt}),
  ),
});
