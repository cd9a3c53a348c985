import {useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useHasRole} from '@providers/AccountContext';
import {getRegisterPage} from '@sync/queries/assetRegister';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {usePaging} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

/**
 * The filters, order, rows and counts of the Assets screen.
 * The route's optional parameter `filters` replaces the current filters whenever it changes.
 */
export const useRegister = () => {
  const hasHolders = useHasRole('supervisor');
  const requestedFilters = useRoute().params?.filters;
  const [filters, setFilters] = useState(requestedFilters ?? {});
  const [order, setOrder] = useState({sortKey: 'name', isDescending: false});
  const {limit, buildListState} = usePaging({...filters, ...order});
  const queryFilters = {...filters, hasHolders, nowMs: useCurrentMinute()};
  const page = useLocalQuery(
    getRegisterPage,
    {...queryFilters, ...order},
    limit,
  );

  useEffect(() => {
    if (requestedFilters) {
      setFilters(requestedFilters);
    }
  }, [requestedFilters]);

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
