import {describeConditionTrend} from '@screens/MainStack/Insights/Lifecycle/describeConditionTrend';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-08T12:00Z')}));
afterEach(() => jest.useRealTimers());

test.each([
  [
    {'2026-10-05': 5, '2026-11-16': 5, '2026-12-14': 4, '2027-01-04': 2},
    '2 of 5, down from 5 in November',
  ],
  [
    {'2026-11-16': 5, '2026-12-14': 2, '2027-01-04': 4, '2027-01-06': 4},
    '4 of 5, up from 2 in December',
  ],
  [{'2027-01-04': 4, '2027-01-06': 3}, '3 of 5, down from 4 on 4 Jan'],
  [{'2026-01-20': 4, '2027-01-06': 3}, '3 of 5, down from 4 in January 2026'],
  [{'2027-01-04': 4, '2027-01-06': 4}, '4 of 5 at the last 2 assessments'],
  [{'2027-01-04': 4}, '4 of 5, from one assessment'],
])('the trend of %j is %j', (scoresByDate, expected) => {
  const conditions = Object.entries(scoresByDate).map(([date, score]) => ({
    assessedAt: `${date}T09:00Z`,
    score,
  }));

  expect(describeConditionTrend(conditions, 'Europe/London')).toBe(expected);
});
