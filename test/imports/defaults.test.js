import {findDefaultsError} from '@screens/MainStack/Imports/DefaultsSection';

const findErrorWithoutDefaults = errors =>
  findDefaultsError({
    flow: {kind: 'assets', options: {}, result: {errors, siteValues: []}},
    columnFields: ['name', 'category'],
    siteCount: 1,
  });

test('no default template is required if every category has schedules', () => {
  expect(findErrorWithoutDefaults([])).toBe(false);
});

test('a default template is required if a row has none', () => {
  const errors = [{field: 'template', code: 'column_missing'}];

  expect(findErrorWithoutDefaults(errors)).toBe(
    'Not every new asset gets a checklist from its row or category. Choose one first.',
  );
});
