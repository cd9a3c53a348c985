import {
  formatDuration,
  formatRate,
} from '@screens/MainStack/Insights/formatMetrics';

test.each([
  [null, 'No data'],
  [0, '0%'],
  [0.0001, '0.1%'],
  [0.0234, '2.3%'],
  [2 / 3, '67%'],
  [0.999, '99%'],
  [1, '100%'],
])('formatRate(%j) is %j', (rate, expected) => {
  expect(formatRate(rate)).toBe(expected);
});

test.each([
  [0.25, '15 minutes'],
  [1, '1 hour'],
  [3.54, '3.5 hours'],
  [47, '47 hours'],
  [60, '2.5 days'],
  [36000, '1,500 days'],
])('formatDuration(%j) is %j', (hours, expected) => {
  expect(formatDuration(hours)).toBe(expected);
});
