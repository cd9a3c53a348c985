import {isAmbiguousDecimal, parseDecimal, parseInteger} from '@utils/numbers';

test.each([
  ['2,5', 2.5],
  [' 2.5 ', 2.5],
  ['-,5', -0.5],
  ['0', 0],
  ['', null],
  ['1.2.3', null],
  ['1e3', null],
  ['12 mm', null],
  ['1,250', null],
  ['−1,250', null],
  ['0,250', 0.25],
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

test.each([
  ['7', 7],
  [' 1,000 ', 1000],
  ['12 500', 12500],
  ['1,000,000', 1000000],
  ['1.000', null],
  ['1,00', null],
  ['0,100', null],
  ['7.5', null],
  ['', null],
])('parseInteger(%j) is %j', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});
