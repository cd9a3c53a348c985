import {listTimeZones} from '@utils/timeZones';

export const DEFAULT_TIME_ZONE = 'Europe/London';

const CITY_ZONE_PATTERN =
  /^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

export const getTimeZoneCity = timeZone =>
  timeZone.split('/').pop().replaceAll('_', ' ');

/** Returns an option for each city's zone, beginning with `currentTimeZone` and the default. */
export const buildTimeZoneOptions = currentTimeZone => {
  const cityZones = listTimeZones().filter(name =>
    CITY_ZONE_PATTERN.test(name),
  );
  return [...new Set([currentTimeZone, DEFAULT_TIME_ZONE, ...cityZones])].map(
    timeZone => ({
      value: timeZone,
      label: getTimeZoneCity(timeZone),
      hint: timeZone.split('/')[0],
    }),
  );
};
