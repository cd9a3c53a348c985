import {isAmbiguousDecimal, parseDecimal} from '@utils/numbers';

test.each([
  ['2,5', 2.5],
  [' 2.5 ', 2.5],
  ['-,5', -0.5],
  ['0', 0],
  ['', null],
  ['1.2.3', null],
  ['1e3', null],
  ['12 mm', null],
])('parseDecimal(%j) is %j', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  ['1,250', true],
  ['0,250', false],
  ['1,25', false],
  ['1.250', false],
])('isAmbiguousDecimal(%j) is %j', (text, expected) => {
  expect(isAmbiguousDecimal(text)).toBe(expected);
});
