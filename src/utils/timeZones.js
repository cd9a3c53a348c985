/** Only Europe/London loads at start-up. The data of all zones, 730 KB, loads when another is needed. */
import moment from 'moment-timezone/moment-timezone';
import packedLondonZone from './londonTimeZone.json';

moment.tz.add(packedLondonZone);

const loadAllZones = () => require('moment-timezone');

export const listTimeZones = () => {
  loadAllZones();
  return moment.tz.names();
};

/** As `moment.tz`: an `input` without a UTC offset is a wall-clock time in `timeZone`. */
export const createZonedMoment = (input, timeZone) => {
  if (!moment.tz.zone(timeZone)) {
    loadAllZones();
  }
  return moment.tz(input, timeZone);
};
