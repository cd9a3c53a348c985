import {isObviousPin} from '@domain/pins';

test.each([
  ['one digit', '000000'],
  ['two digits', '111222'],
  ['an ascending run', '123456'],
  ['a descending run', '654321'],
  ['a run through zero', '567890'],
  ['a run in steps of two', '246802'],
  ['a repeated pair', '696969'],
  ['a repeated half', '520520'],
  ['a palindrome', '481184'],
  ['doubled digits', '112233'],
  ['tens', '102030'],
  ['two keypad columns', '147258'],
  ['the keypad diagonals', '159753'],
])('%s is obvious: %s', (_description, pin) => {
  expect(isObviousPin(pin)).toBe(true);
});

test.each(['482915', '007351', '123905'])('%s is not obvious', pin => {
  expect(isObviousPin(pin)).toBe(false);
});
