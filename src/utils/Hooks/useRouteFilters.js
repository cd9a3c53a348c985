import {useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/**
 * Returns `[filters, setFilters]` for a list screen. Each new object in the route's parameter `filters`
 * replaces them, so a link must create its object when it is pressed.
 */
export const useRouteFilters = () => {
  const requestedFilters = useRoute().params?.filters;
  const [filters, setFilters] = useState(requestedFilters ?? {});
  useEffect(() => {
    if (requestedFilters) {
      setFilters(requestedFilters);
    }
  }, [requestedFilters]);
  return [filters, setFilters];
};
