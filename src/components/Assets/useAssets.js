/** These hooks run again each minute, because an asset's readiness changes with the clock. */
import {useCallback} from 'react';
import {countAssets, listAssets} from '@sync/queries/assets';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useLocalList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

export const useAssetCount = filters =>
  useLocalQuery(countAssets, {...filters, nowMs: useCurrentMinute()});

export const useAssetList = filters => {
  const nowMs = useCurrentMinute();
  const runQuery = useCallback(
    (database, pageFilters, limit) =>
      listAssets(database, {...pageFilters, nowMs}, limit),
    [nowMs],
  );
  return useLocalList(runQuery, filters);
};
