import {formatPeriod, getPresetPeriod} from '@utils/periods';

// In London it is already 1 April, the first day after the clocks went forward.
beforeEach(() => jest.useFakeTimers({now: new Date('2024-03-31T23:30:00Z')}));
afterEach(() => jest.useRealTimers());

test.each([
  ['last7Days', '2024-03-26', '2024-04-01'],
  ['last12Months', '2023-04-02', '2024-04-01'],
  ['thisMonth', '2024-04-01', '2024-04-01'],
  ['lastMonth', '2024-03-01', '2024-03-31'],
])('%s runs from %s to %s', (preset, startDate, endDate) => {
  expect(getPresetPeriod(preset, 'Europe/London')).toEqual({
    startDate,
    endDate,
  });
});

test.each([
  ['2024-01-08', '8 Jan 2024'],
  ['2024-01-02', '2 Jan to 8 Jan 2024'],
  ['2023-12-10', '10 Dec 2023 to 8 Jan 2024'],
])('a period from %s reads "%s"', (startDate, expectedText) => {
  expect(formatPeriod({startDate, endDate: '2024-01-08'})).toBe(expectedText);
});
