import {defineCoordinate, defineInteger} from '@utils/validation';

test('an integer field reads "1,000" as one thousand', () => {
  expect(defineInteger(1, 3650).cast('1,000')).toBe(1000);
});

test.each(['1.000', '1,0', '0', '3,651'])(
  'an integer field from 1 to 3650 rejects %j',
  text => {
    expect(() => defineInteger(1, 3650).validateSync(text)).toThrow(
      'Enter a whole number from 1 to 3650.',
    );
  },
);

test('a coordinate field reads a comma as the decimal separator', () => {
  expect(defineCoordinate(90).cast('53,801')).toBe(53.801);
});
