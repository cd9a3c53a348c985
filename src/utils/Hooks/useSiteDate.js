import {getCalendarDate} from '@utils/periods';
import {useCurrentMinute} from './useCurrentMinute';
import {useSiteTimeZone} from './useSiteTimeZone';

/** Returns today's date at the site with `siteId`, as `YYYY-MM-DD`. */
export const useSiteDate = siteId =>
  getCalendarDate(useCurrentMinute(), useSiteTimeZone(siteId));
