import {useLookup} from '@providers/LookupProvider';

/** Returns the time zone of the site with `siteId`, or of the first site while none is selected. */
export const useSiteTimeZone = siteId => {
  const sites = useLookup('site');
  return (sites.byId[siteId] ?? sites.list[0])?.timeZone;
};
