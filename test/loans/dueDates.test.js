import {getPresetDueAt} from '@domain/loanDueDates';

afterEach(() => jest.useRealTimers());

// British Summer Time starts on 28 March 2027.
test.each([
  ['today', 'Europe/London', '2027-03-27T23:59:59.000Z'],
  ['tomorrow', 'Europe/London', '2027-03-28T22:59:59.000Z'],
  ['week', 'Europe/London', '2027-04-03T22:59:59.000Z'],
  ['today', 'Asia/Tokyo', '2027-03-28T14:59:59.000Z'],
])('the preset %s in %s ends at %s', (preset, timeZone, expectedDueAt) => {
  jest.useFakeTimers({now: Date.parse('2027-03-27T16:00:00Z')});

  expect(getPresetDueAt(preset, timeZone)).toBe(expectedDueAt);
});
