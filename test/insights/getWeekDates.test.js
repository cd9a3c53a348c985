import {getWeekDates} from '@screens/MainStack/Insights/Analytics/getWeekDates';

const OCTOBER = {startDate: '2026-10-01', endDate: '2026-10-31'};

test.each([
  ['2026-09-28', {startDate: '2026-10-01', endDate: '2026-10-04'}],
  ['2026-10-19', {startDate: '2026-10-19', endDate: '2026-10-25'}],
  ['2026-10-26', {startDate: '2026-10-26', endDate: '2026-10-31'}],
])('the week of %s is clipped to the period', (startDate, expectedDates) => {
  expect(getWeekDates({startDate}, OCTOBER)).toEqual(expectedDates);
});
