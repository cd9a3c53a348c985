import {CATEGORY_ICONS} from '@constants/categoryIcons';
import {differsFromCategory, findCategoryByName} from '@domain/categories';
import i18n from '@translations/i18n';

const WEEKLY = {
  templateId: 'weekly',
  intervalCount: 7,
  intervalUnit: 'day',
  isUseBased: false,
  teamId: null,
};
const SHIFT = {...WEEKLY, intervalCount: 1, intervalUnit: 'shift'};
const TRUCKS = {
  name: 'Lift trucks',
  formerNames: ['Forklifts'],
  schedules: [WEEKLY, SHIFT],
};

test.each([' LIFT  trucks', 'forklifts'])(
  'the name %j finds its category',
  name => {
    expect(findCategoryByName([TRUCKS], name)).toBe(TRUCKS);
  },
);

test.each([
  ['the defaults in another order', [SHIFT, {...WEEKLY, id: 'stored'}], false],
  ['another interval', [{...WEEKLY, intervalCount: 14}, SHIFT], true],
  ['a default removed', [WEEKLY], true],
])(
  'differsFromCategory, for an asset with %s',
  (_name, schedules, expected) => {
    expect(differsFromCategory({schedules}, TRUCKS)).toBe(expected);
  },
);

test('no asset differs from a category without defaults', () => {
  expect(differsFromCategory({schedules: [WEEKLY]}, {schedules: []})).toBe(
    false,
  );
});

test('every icon has a label for screen readers', () => {
  expect(
    CATEGORY_ICONS.filter(icon => !i18n.exists(`categoryIcons.${icon}`)),
  ).toEqual([]);
});
