import {formatPence, parsePence} from '@utils/money';

test.each([
  ['185', 18500],
  ['19.99', 1999],
  ['£1,250.5', 125050],
  ['1,250', 125000],
  ['12,50', 1250],
  ['0', 0],
  ['-5', null],
  ['1.234', null],
  ['about 50', null],
])('"%s" is %s pence', (text, expectedPence) => {
  expect(parsePence(text)).toBe(expectedPence);
});

test('pence are shown as pounds', () => {
  expect(formatPence(125050)).toBe('£1,250.50');
});
