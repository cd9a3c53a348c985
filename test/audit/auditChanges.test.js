import {
  buildChangePreview,
  describePreviousValue,
} from '@screens/MainStack/Audit/auditChanges';

const FILLED_IN_CHANGE = {label: 'Serial number', before: '', after: 'S-1'};

const buildUpdate = changeCount => ({
  before: {},
  after: {},
  changes: Array(changeCount).fill(FILLED_IN_CHANGE),
});

test('the preview includes a value that was blank', () => {
  expect(buildChangePreview(buildUpdate(1)).changes).toEqual([
    FILLED_IN_CHANGE,
  ]);
});

test('a value that was blank reads as None', () => {
  expect(describePreviousValue(FILLED_IN_CHANGE)).toBe('None → ');
});

test('an addition has no previous value', () => {
  expect(describePreviousValue({before: null, after: 'S-1'})).toBe('');
});

test.each([
  [3, 0],
  [4, 1],
])('the preview of %i changes omits %i', (changeCount, expectedCount) => {
  expect(buildChangePreview(buildUpdate(changeCount)).omittedCount).toBe(
    expectedCount,
  );
});
