import {getCalendarDate} from '@utils/periods';
import {useCurrentMinute} from './useCurrentMinute';
import {useSiteTimeZone} from './useSiteTimeZone';

/** Returns the date, as YYYY-MM-DD, at the site with `siteId` or else at the first site. */
export const useToday = siteId =>
  getCalendarDate(useCurrentMinute(), useSiteTimeZone(siteId));
