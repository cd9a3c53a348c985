import {useState} from 'react';
import {useHasRole} from '@providers/AccountContext';
import {getRegisterPage} from '@sync/queries/assetRegister';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {usePaging} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useRouteFilters} from '@utils/Hooks/useRouteFilters';

/** The filters, order, rows and counts of the Assets screen. */
export const useRegister = () => {
  const hasHolders = useHasRole('supervisor');
  const [filters, setFilters] = useRouteFilters();
  const [order, setOrder] = useState({sortKey: 'name', isDescending: false});
  const {limit, buildListState} = usePaging({...filters, ...order});
  const queryFilters = {...filters, hasHolders, nowMs: useCurrentMinute()};
  const page = useLocalQuery(
    getRegisterPage,
    {...queryFilters, ...order},
    limit,
  );

  return {
    filters,
    setFilters,
    queryFilters,
    order,
    /** Sorting by the current key reverses the order. */
    sortByKey: sortKey =>
      setOrder({
        sortKey,
        isDescending: sortKey === order.sortKey && !order.isDescending,
      }),
    list: buildListState(page?.assets),
    counts: page?.counts,
  };
};
