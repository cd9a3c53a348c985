import {summariseReview} from '@screens/MainStack/Imports/summariseReview';

const TAG_CONFLICT = {row: 2, code: 'tag_conflict'};

const summariseResult = (values, options = {}) =>
  summariseReview({
    options,
    result: {
      rowCount: 1,
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 1,
      errorCount: 0,
      errors: [],
      ...values,
    },
  });

test('a file with an unapplied value is not described as already imported', () => {
  expect(summariseResult({unappliedCount: 1}).noChangeReason).toBe(
    'Importing this file would change nothing.',
  );
});

test.each([
  [null, 0],
  ['different', 1],
])(
  'a tag conflict with the decision %s counts as %i problems',
  (decision, expectedCount) => {
    const review = summariseResult({
      errorCount: 1,
      errors: [TAG_CONFLICT],
      duplicates: [{...TAG_CONFLICT, decision}],
    });

    expect(review.problemCount).toBe(expectedCount);
  },
);

test.each([
  [undefined, 0],
  ['2027-01-18', 1],
])(
  'day headers without dates and weekStart %s count as %i problems',
  (weekStart, expectedCount) => {
    const values = {
      errorCount: 1,
      errors: [{row: 1, code: 'week_start_missing'}],
    };

    expect(summariseResult(values, {weekStart}).problemCount).toBe(
      expectedCount,
    );
  },
);

test('a file whose invalid rows cannot be skipped is not accepted', () => {
  const values = {
    errorCount: 1,
    errors: [TAG_CONFLICT],
    canSkipInvalidRows: false,
  };

  expect(summariseResult(values, {skipInvalidRows: true}).isAccepted).toBe(
    false,
  );
});

test('a file that only removes a shift can be imported', () => {
  expect(summariseResult({removedCount: 1}).noChangeReason).toBe(false);
});
