import {describeEmptyHistory} from '@screens/MainStack/Inspections/describeEmptyHistory';

test.each([
  [null, 'Start a check before this asset is first used.'],
  [
    '2030-06-07T08:00:00Z',
    'Only the date of its last check is on record. New checks appear here.',
  ],
])(
  'with lastCheckAt %s, an empty history says "%s"',
  (lastCheckAt, expectedText) => {
    expect(
      describeEmptyHistory({status: 'available', lastCheck: null, lastCheckAt}),
    ).toBe(expectedText);
  },
);
