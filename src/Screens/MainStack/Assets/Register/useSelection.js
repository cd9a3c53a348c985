import {useCallback, useMemo, useState} from 'react';
import {useBackButton} from '@components/Layout/useBackButton';
import {addIds, removeId} from '@domain/assetSelection';
import {useSyncEngine} from '@providers/AccountContext';
import {listRegisterIds} from '@sync/queries/assetRegister';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';

/** The assets selected for a bulk action. The selection outlasts a change of `queryFilters`. */
export const useSelection = queryFilters => {
  const {database} = useSyncEngine();
  // Null outside selection mode.
  const [assetIds, setAssetIds] = useState(null);
  const isActive = assetIds !== null;
  const endSelection = useCallback(() => setAssetIds(null), []);
  useBackButton(isActive, endSelection);

  const toggleAsset = useCallback(
    assetId =>
      setAssetIds(previousIds => {
        const newIds = previousIds?.includes(assetId)
          ? removeId(previousIds, assetId)
          : addIds(previousIds ?? [], [assetId]);
        return newIds.length > 0 ? newIds : null;
      }),
    [],
  );

  const [selectAllMatches] = useAsyncAction(async () => {
    const matchingIds = await listRegisterIds(database, queryFilters);
    setAssetIds(previousIds => addIds(previousIds ?? [], matchingIds));
  });

  return {
    isActive,
    selectedIds: useMemo(() => new Set(assetIds), [assetIds]),
    startSelection: () => setAssetIds(assetIds ?? []),
    endSelection,
    toggleAsset,
    selectAllMatches,
  };
};
