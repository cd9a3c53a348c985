import {
  listChanges,
  mergeVersions,
} from '@screens/MainStack/Templates/templateVersions';

const buildItem = (id, overrides) => ({
  id,
  label: id,
  type: 'pass_fail',
  critical: false,
  min: null,
  max: null,
  unit: '',
  ...overrides,
});
const buildVersion = (...items) => ({name: 'Saw check', items});

const [GUARD, CABLE, BLADE, TRIGGER] = [
  'guard',
  'cable',
  'blade',
  'trigger',
].map(id => buildItem(id));
const BASE = buildVersion(GUARD, CABLE);

describe('listChanges', () => {
  test.each([
    ['identical content', BASE, []],
    ['a new name', {...BASE, name: 'Drill check'}, ['renamed']],
    ['an item inserted first', buildVersion(BLADE, GUARD, CABLE), ['added']],
    ['the first item removed', buildVersion(CABLE), ['removed']],
    ['two items swapped', buildVersion(CABLE, GUARD), ['reordered']],
  ])('classifies %s', (_name, current, expectedKinds) => {
    expect(listChanges(BASE, current).map(({kind}) => kind)).toEqual(
      expectedKinds,
    );
  });

  test('an item from before guidance equals one with blank guidance', () => {
    const item = {...GUARD, guidance: '', isMeter: false};

    expect(listChanges(BASE, buildVersion(item, CABLE))).toEqual([]);
  });

  test('new guidance is a change', () => {
    const item = {...GUARD, guidance: 'Unplug it first.'};

    expect(listChanges(BASE, buildVersion(item, CABLE))).toMatchObject([
      {kind: 'changed', groups: ['guidance']},
    ]);
  });

  test('names the changed field groups of an item', () => {
    const current = buildVersion(
      {...GUARD, critical: true, type: 'photo'},
      CABLE,
    );

    expect(listChanges(BASE, current)).toMatchObject([
      {kind: 'changed', groups: ['critical', 'answer']},
    ]);
  });
});

describe('mergeVersions', () => {
  test.each([
    {
      name: 'keeps the items that each side added',
      local: [BLADE, GUARD, CABLE],
      remote: [GUARD, CABLE, TRIGGER],
      expected: [BLADE, GUARD, CABLE, TRIGGER],
    },
    {
      name: 'keeps a remote removal',
      local: [GUARD, CABLE, BLADE],
      remote: [GUARD],
      expected: [GUARD, BLADE],
    },
    {
      name: 'keeps a local removal',
      local: [GUARD],
      remote: [GUARD, CABLE, BLADE],
      expected: [GUARD, BLADE],
    },
    {
      name: 'keeps a remote order',
      local: [BLADE, GUARD, CABLE],
      remote: [CABLE, GUARD],
      expected: [BLADE, CABLE, GUARD],
    },
    {
      name: 'keeps a remote critical flag on an item reworded locally',
      local: [{...GUARD, label: 'Local'}, CABLE],
      remote: [{...GUARD, critical: true}, CABLE],
      expected: [{...GUARD, label: 'Local', critical: true}, CABLE],
    },
    {
      name: 'prefers the local value of a field that both sides changed',
      local: [{...GUARD, label: 'Local'}, CABLE],
      remote: [{...GUARD, label: 'Remote'}, CABLE],
      expected: [{...GUARD, label: 'Local'}, CABLE],
    },
    {
      name: 'keeps an item changed locally and removed remotely',
      local: [GUARD, {...CABLE, label: 'Local'}],
      remote: [GUARD],
      expected: [GUARD, {...CABLE, label: 'Local'}],
    },
  ])('$name', ({local, remote, expected}) => {
    const merged = mergeVersions({
      base: BASE,
      local: buildVersion(...local),
      remote: buildVersion(...remote),
    });

    expect(merged.items).toEqual(expected);
  });

  test('keeps a remote name', () => {
    const remote = {...BASE, name: 'Drill check'};

    expect(mergeVersions({base: BASE, local: BASE, remote}).name).toBe(
      'Drill check',
    );
  });
});
