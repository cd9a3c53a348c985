import {listRestrictions} from '@domain/restrictions';
import {
  describeReadiness,
  describeRestriction,
  summariseDescription,
} from '@utils/describeRestriction';
import {buildAsset, buildSchedule} from '../fakes/assets';

const NOW_MS = Date.parse('2030-06-13T08:00:00Z');
const ISSUES = [{id: 'issue-1', description: 'Cable sheath split.\nNear plug'}];

beforeEach(() => jest.useFakeTimers({now: NOW_MS}));

test.each([
  ['is in date', {}, 'Its next check is due Mon 17 Jun.'],
  [
    'has an open issue',
    {openIssues: [{id: 'issue-1', isBlocking: false}]},
    'Its next check is due Mon 17 Jun. It has an open issue: “Cable sheath split”.',
  ],
  [
    'has a blocking issue',
    {openIssues: [{id: 'issue-1', isBlocking: true}]},
    'Cable sheath split. A supervisor must resolve this first.',
  ],
  [
    'has a blocking issue that the device has not pulled',
    {openIssues: [{id: 'issue-2', isBlocking: true}]},
    'It has a fault that a supervisor must resolve.',
  ],
  [
    'became overdue today',
    {schedules: [buildSchedule({nextDueAt: '2030-06-13T06:30:00Z'})]},
    'Its check was due today at 07:30.',
  ],
  [
    'was rescheduled after it lapsed',
    {schedules: [buildSchedule({dueReason: 'lapsed'})]},
    'Its check is overdue.',
  ],
  [
    'has an overdue one-off assignment',
    {oneOffAssignments: [{id: 'one-off', dueAt: '2030-06-12T08:00:00Z'}]},
    'A one-off check was due yesterday.',
  ],
])('the reason for an asset that %s', (_name, overrides, expectedText) => {
  const asset = buildAsset(overrides);
  const restrictions = listRestrictions(asset, {at: NOW_MS});

  expect(describeReadiness(restrictions, {asset, issues: ISSUES})).toBe(
    expectedText,
  );
});

test('an unknown code is not shown to the user', () => {
  expect(
    describeRestriction({code: 'recalled'}, {asset: buildAsset()}),
  ).toMatch(/^Kitproof cannot confirm its state/);
});

test('a long description is truncated to 120 characters', () => {
  expect(summariseDescription('a'.repeat(121))).toBe(`${'a'.repeat(120)}…`);
});
