import {isArchived} from '@domain/restrictions';
import {isResultOutdated} from '@domain/stocktakes';
import {listRecordsByIds} from '@sync/queries/records';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

/** Returns the unarchived assets of `assetIds` about which nothing newer than `stocktake` is known. */
export const useUnresolvedAssets = (stocktake, assetIds) =>
  (useLocalQuery(listRecordsByIds, 'asset', assetIds) ?? []).filter(
    asset => !isArchived(asset) && !isResultOutdated(asset, stocktake),
  );
