/** These hooks run again each minute, because an asset's readiness changes with the clock. */
import {countAssets, listAssets} from '@sync/queries/assets';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useTimeDependentList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

export const useAssetCount = filters =>
  useLocalQuery(countAssets, {...filters, nowMs: useCurrentMinute()});

export const useAssetList = filters =>
  useTimeDependentList(listAssets, filters);
