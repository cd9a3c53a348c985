import {v4 as generateUuid} from 'uuid';
import {getCurrentTimestamp} from '@utils/clock';
import {buildOperationOverlay} from './overlays';

/** A stocktake's result depends on the transfers before it, so both kinds are sent in order. */
export const INVENTORY_ORDERING_KEY = 'inventory';

/** @returns {import('@sync/outboxStore').NewOutboxEntry} */
export const buildTransferEntry = ({
  assetIds,
  siteId,
  location = '',
  movedAt = getCurrentTimestamp(),
}) => {
  const move = {siteId, location: location.trim(), movedAt};
  return {
    id: generateUuid(),
    kind: 'transfer',
    assetId: assetIds.length === 1 ? assetIds[0] : undefined,
    orderingKey: INVENTORY_ORDERING_KEY,
    url: '/transfers',
    body: {assetIds, ...move},
    overlays: assetIds.map(assetId =>
      buildOperationOverlay(assetId, {type: 'moveAsset', ...move}),
    ),
  };
};
