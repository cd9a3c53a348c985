import {computeAxisMaximum, positionLabels} from '@components/Charts/axes';

test.each([
  [0, 2],
  [0.3, 2],
  [38, 40],
  [40, 40],
  [169, 200],
  [9300, 10000],
])('computeAxisMaximum(%j) is %j', (largestValue, expected) => {
  expect(computeAxisMaximum(largestValue)).toBe(expected);
});

test('labels that would overlap are skipped', () => {
  expect(positionLabels(['A', 'B', 'C', 'D'], 120)).toEqual([
    {text: 'A', centre: 15},
    {text: 'C', centre: 75},
  ]);
});

test('a repeated label is shown once', () => {
  expect(positionLabels(['A', 'A', 'B'], 300)).toEqual([
    {text: 'A', centre: 50},
    {text: 'B', centre: 250},
  ]);
});
