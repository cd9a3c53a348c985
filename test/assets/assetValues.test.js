import {
  applyDefaultSchedules,
  ASSET_LIST_MERGERS,
  buildAssetBody,
  buildAssetChanges,
  buildAssetCorrection,
  buildAssetSchema,
  buildAssetValues,
} from '@screens/MainStack/Assets/Form/assetValues';
import {mergeChangedLists} from '@utils/formChanges';

const COST = {label: 'Cost', value: '£90'};
const LOAD = {label: 'Safe working load', value: '150 kg'};
const SUPPLIER = {label: 'Supplier', value: 'Aire Hire'};
const WEEKLY = {templateId: 'weekly', intervalCount: 7, intervalUnit: 'day'};
const SHIFT = {templateId: 'preUse', intervalCount: 1, intervalUnit: 'shift'};
const ASSET = {
  name: 'Ladder',
  photoKeys: [],
  siteId: 'leeds',
  templateId: 'ladder',
  intervalDays: 30,
  barcodes: [],
  customFields: [COST, LOAD],
};
const SCHEMA = buildAssetSchema(ASSET);
const INITIAL_VALUES = buildAssetValues(ASSET, []);

const getChanges = (edits, storedValues = ASSET) => {
  const changes = buildAssetChanges(
    [SCHEMA.cast(INITIAL_VALUES)],
    SCHEMA.cast({...INITIAL_VALUES, ...edits}),
  );
  return mergeChangedLists(
    {earlierVersions: [INITIAL_VALUES], changes, storedValues},
    ASSET_LIST_MERGERS,
  );
};

const isValid = (schema, edits) => {
  const values = {...INITIAL_VALUES, ...edits};
  return schema.isValidSync(values, {context: values});
};

describe('an edit', () => {
  test('sends only the changed field', () => {
    expect(
      getChanges({location: 'Rack A'}, {...ASSET, siteId: 'york'}),
    ).toEqual({location: 'Rack A'});
  });

  test('ignores rows that were added and left blank', () => {
    const customFields = [COST, LOAD, {label: '', value: ''}];

    expect(getChanges({barcodes: [' '], customFields})).toEqual({});
  });

  test("keeps another user's changes to other custom fields", () => {
    const newCost = {...COST, value: '£95'};
    const currentAsset = {...ASSET, customFields: [newCost, LOAD, SUPPLIER]};

    expect(getChanges({customFields: [COST]}, currentAsset)).toEqual({
      customFields: [newCost, SUPPLIER],
    });
  });

  test("keeps another user's new photo", () => {
    expect(
      getChanges({photoKeys: ['side']}, {...ASSET, photoKeys: ['front']}),
    ).toEqual({photoKeys: ['front', 'side']});
  });

  test('that takes the defaults sends them in place of the template and interval', () => {
    const values = applyDefaultSchedules(
      INITIAL_VALUES,
      [SHIFT, WEEKLY],
      INITIAL_VALUES,
    );

    expect(getChanges(values)).toEqual({schedules: [SHIFT, WEEKLY]});
  });
});

test('a correction of the whole schedule replaces all stored schedules', () => {
  expect(
    buildAssetCorrection({id: 'saw', templateId: 'weekly', intervalDays: 7}),
  ).toEqual({id: 'saw', schedules: [WEEKLY]});
});

describe('default schedules', () => {
  const values = applyDefaultSchedules(
    INITIAL_VALUES,
    [WEEKLY, SHIFT],
    INITIAL_VALUES,
  );

  test('take a typed interval in the first of them', () => {
    expect(
      buildAssetBody(SCHEMA.cast({...values, intervalDays: '14'})).schedules,
    ).toEqual([{...WEEKLY, intervalCount: 14}, SHIFT]);
  });

  test('can be undone', () => {
    expect(applyDefaultSchedules(values, [], INITIAL_VALUES)).toEqual(
      INITIAL_VALUES,
    );
  });
});

describe('validation', () => {
  test('accepts a stored asset that has no photo', () => {
    expect(isValid(SCHEMA, {})).toBe(true);
  });

  test('refuses a new asset without a photo', () => {
    expect(isValid(buildAssetSchema(null), {})).toBe(false);
  });

  test.each([
    ['a repeated label', [COST, {label: ' cost', value: '1'}]],
    ['a value without a label', [{label: '', value: '1'}]],
  ])('refuses %s', (_name, customFields) => {
    expect(isValid(SCHEMA, {customFields})).toBe(false);
  });
});
