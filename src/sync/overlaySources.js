/**
 * @typedef {object} OverlaySource an outbox entry, or a draft that finds an asset unsafe
 * @property {string} id
 * @property {object[]} overlays they apply to every user of the device who may read their record
 * @property {number} sequence the order in which sources apply
 * @property {boolean} isUnsent
 * @property {string} [orgId] the organisation of the records that `overlays` create
 */
import {listDraftFindings} from '@domain/draftFindings';
import {buildPatchOverlay} from '@domain/overlays';
import {listUnescalatedDrafts} from './queries/drafts';

/** `draft` is null once it is deleted. */
export const buildDraftSource = ({authorId, key, draft}) => ({
  id: `${authorId} ${key}`,
  sequence: 0,
  isUnsent: false,
  overlays: listDraftFindings(key, draft).map(({assetId}) =>
    buildPatchOverlay('asset', assetId, {blockingDraftKey: key}),
  ),
});

/** @returns {Promise<OverlaySource[]>} the applied sources of all users */
export const listOverlaySources = async database => {
  const rows = await database.selectRows(
    'SELECT id, org_id, overlays, sequence, state FROM device_outbox WHERE is_applied ORDER BY sequence',
  );
  return [
    ...(await listUnescalatedDrafts(database)).map(buildDraftSource),
    ...rows.map(row => ({
      id: row.id,
      overlays: JSON.parse(row.overlays),
      sequence: row.sequence,
      isUnsent: row.state !== 'acknowledged',
      orgId: row.org_id,
    })),
  ];
};
