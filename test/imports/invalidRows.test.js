import {buildInvalidRowsCsv} from '@screens/MainStack/Imports/invalidRows';

const buildLines = cells =>
  buildInvalidRowsCsv({
    columns: [{header: 'Name'}, {header: 'Tag'}],
    invalidRows: [{row: 7, cells}],
    errors: [{row: 7, column: 'Tag', code: 'value_missing', value: ''}],
  }).split('\r\n');

test('a short row has its problem under the added header', () => {
  expect(buildLines(['Saw'])).toEqual([
    '\ufeff"Name","Tag","Import problem"',
    '"Saw","","Row 7. Tag: This cell is empty. Fill it in."',
    '',
  ]);
});

test('a formula stays text', () => {
  expect(buildLines(['=HYPERLINK("x")'])[1]).toMatch(
    /^"'=HYPERLINK\(""x""\)",/,
  );
});
