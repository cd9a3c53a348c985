import {
  areCriticalItemsSkipped,
  computeResult,
  isDraftBlocking,
  isItemFailed,
  isNothingInspected,
} from '@domain/inspectionRules';
import ruleCases from '../rule-cases.json';
import {buildDraft} from './support';

const buildAnsweredItem = (type, value, critical = false) => ({
  item: {type, critical},
  answer: {value},
});

test.each(ruleCases.result)(
  'result: $name',
  ({item, value, expectedItemFailed, expectedResult}) => {
    expect(isItemFailed(item, value)).toBe(expectedItemFailed);
    expect(computeResult([{item, answer: {value}}])).toBe(expectedResult);
  },
);

test.each([
  ['pass', null, false],
  ['fail', null, true],
  ['pass', 1, true],
])(
  'a draft with the critical answer %s and condition score %s is blocking: %s',
  (guard, score, expected) => {
    expect(isDraftBlocking(buildDraft({guard, score}))).toBe(expected);
  },
);

test('a text answer does not count as inspecting something', () => {
  const answeredItems = [
    buildAnsweredItem('pass_fail', 'na'),
    buildAnsweredItem('number', 'na'),
    buildAnsweredItem('text', 'Could not find it'),
  ];

  expect(isNothingInspected(answeredItems)).toBe(true);
});

test('a checklist of only text items inspects something', () => {
  expect(isNothingInspected([buildAnsweredItem('text', 'Bay 2')])).toBe(false);
});

test('one answered critical item means that they were not all skipped', () => {
  const answeredItems = [
    buildAnsweredItem('pass_fail', 'na', true),
    buildAnsweredItem('pass_fail', 'pass', true),
  ];

  expect(areCriticalItemsSkipped(answeredItems)).toBe(false);
});

test('a checklist without critical items skips none', () => {
  expect(
    areCriticalItemsSkipped([buildAnsweredItem('pass_fail', 'pass')]),
  ).toBe(false);
});
