import {zones as packedZones} from 'moment-timezone/data/packed/latest.json';
import packedLondonZone from '@utils/londonTimeZone.json';

const INSTANT = '2030-06-14T08:00:00Z';

// Loaded zones are the state of the moment module, so each test requires its own.
beforeEach(() => jest.resetModules());

test.each([
  ['Europe/London', '09:00'],
  ['Asia/Tokyo', '17:00'],
])('08:00 UTC in June is shown in %s as %s', (timeZone, expectedTime) => {
  const {formatTime} = require('@utils/dates');

  expect(formatTime(INSTANT, timeZone)).toBe(expectedTime);
});

test('a time in Europe/London loads no other zone', () => {
  require('@utils/dates').formatTime(INSTANT, 'Europe/London');

  expect(require('moment').tz.names()).toEqual(['Europe/London']);
});

test('the list of time zones includes those that were not loaded', () => {
  expect(require('@utils/timeZones').listTimeZones()).toContain('Asia/Tokyo');
});

test("londonTimeZone.json equals the installed moment-timezone's entry", () => {
  expect(packedLondonZone).toBe(
    packedZones.find(zone => zone.startsWith('Europe/London|')),
  );
});
