import {useCallback} from 'react';
import {useLookup} from '@providers/LookupProvider';

/** Returns `formatPlacement({siteId, location})`, which gives text such as "York Yard, Rack A". */
export const usePlacementFormatter = () => {
  const sitesById = useLookup('site').byId;
  return useCallback(
    ({siteId, location}) =>
      [sitesById[siteId]?.name, location].filter(Boolean).join(', '),
    [sitesById],
  );
};
