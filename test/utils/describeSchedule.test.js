import {describeInterval, describeScheduleState} from '@utils/describeSchedule';
import {buildSchedule} from '../fakes/assets';

const SERVICE = {intervalUnit: 'meter', nextDueAt: null, nextDueReading: 1500};

test.each([
  [1, 'shift', 'Each shift'],
  [1, 'day', 'Every day'],
  [6, 'month', 'Every 6 months'],
  [1000, 'meter', 'Every 1,000 hours'],
])('the interval %i %s reads "%s"', (intervalCount, intervalUnit, expected) => {
  expect(describeInterval({intervalCount, intervalUnit}, 'hours')).toBe(
    expected,
  );
});

test.each([
  [
    'not done this shift',
    {intervalUnit: 'shift', isUseBased: true},
    ['inspection_overdue'],
  ],
  ['due before use', {isUseBased: true}, ['inspection_overdue']],
  ['At 1,500 hours · 188 to go', SERVICE, []],
  [
    'was due at 1,500 hours',
    {...SERVICE, dueReason: 'meter_reached'},
    ['inspection_overdue'],
  ],
  ['waiting for a first reading', {...SERVICE, nextDueReading: null}, []],
])('a schedule reads "%s"', (expected, overrides, codes) => {
  const context = {
    asset: {meterReading: 1312, meterUnit: 'hours'},
    codes,
    timeZone: 'Europe/London',
  };

  expect(describeScheduleState(buildSchedule(overrides), context)).toBe(
    expected,
  );
});
