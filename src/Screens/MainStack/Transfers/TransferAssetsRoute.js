import {NIL as NIL_UUID, v5 as deriveUuid} from 'uuid';
import TransferAssets from './TransferAssets';

/** Each selection has its own draft, so that a kept draft never replaces the assets that were selected. */
const buildDraftKey = assetIds =>
  assetIds.length > 1
    ? `transfer:${deriveUuid(assetIds.join(), NIL_UUID)}`
    : `transfer:${assetIds[0] ?? 'new'}`;

const TransferAssetsRoute = ({route}) => {
  const assetIds = route.params?.assetIds ?? [];
  const draftKey = buildDraftKey(assetIds);
  return (
    <TransferAssets key={draftKey} draftKey={draftKey} initialIds={assetIds} />
  );
};

export default TransferAssetsRoute;
