import {
  buildColumnMapping,
  chooseField,
  listColumnFields,
} from '@screens/MainStack/Imports/columnChoices';

const IMPORT_FIELDS = [
  {name: 'name', isRepeatable: false},
  {name: 'status', isRepeatable: true},
  {name: 'customField', isRepeatable: true},
];

const buildResult = (...headers) => ({
  importFields: IMPORT_FIELDS,
  columns: headers.map(header => ({
    header,
    field: header === 'Name' ? 'name' : 'customField',
  })),
});

test('a choice follows its header to another column of a corrected file', () => {
  const choices = chooseField(buildResult('Name', 'Remark'), {}, 1, 'status');

  expect(buildColumnMapping(buildResult('Remark', 'Name'), choices)).toEqual({
    status: [0],
  });
});

test('a choice is not sent for a file that lacks its header', () => {
  const choices = chooseField(buildResult('Name', 'Remark'), {}, 1, 'status');

  expect(buildColumnMapping(buildResult('Name'), choices)).toEqual({});
});

test('columns without a header are told apart', () => {
  const result = buildResult('', '');

  expect(
    buildColumnMapping(result, chooseField(result, {}, 1, 'name')),
  ).toEqual({name: 1});
});

test('the last column chosen for a single field takes it', () => {
  const result = buildResult('Kit', 'Thing', 'Name');
  const earlierChoices = chooseField(result, {}, 1, 'name');

  const choices = chooseField(result, earlierChoices, 0, 'name');

  expect(listColumnFields(result, choices)).toEqual([
    'name',
    'customField',
    'customField',
  ]);
});
