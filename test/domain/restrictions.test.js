import {
  getAssetReadiness,
  getReadiness,
  getReadyUntilMs,
  hasSubmittedBlock,
  listRestrictions,
} from '@domain/restrictions';
import {buildAsset, buildSchedule} from '../fakes/assets';
import ruleCases from '../rule-cases.json';

const NOW = {at: Date.parse('2030-06-13T08:00:00Z')};
const LOCAL_BLOCK = {reason: 'Guard', blockedAt: '2030-06-13T07:00:00Z'};
const DRAFT_BLOCK = {
  status: 'out_of_service',
  blockingDraftKey: 'issue:asset-1',
  isBlockUnsubmitted: true,
};

describe.each(ruleCases.restrictions)(
  'shared case: $name',
  ({asset, at, expectedRestrictions, expectedReadiness}) => {
    const atMs = Date.parse(at);

    test('has the expected restrictions', () => {
      expect(listRestrictions(asset, {at: atMs})).toEqual(expectedRestrictions);
    });

    test('has the expected readiness', () => {
      expect(getAssetReadiness(asset, {at: atMs})).toBe(expectedReadiness);
    });
  },
);

test.each([
  ['an unknown status', {status: 'quarantined'}],
  ['no schedules field', {schedules: undefined}],
  ['no schedule', {schedules: []}],
  ['an unknown unit', {schedules: [buildSchedule({intervalUnit: 'lunar'})]}],
  ['an unknown due reason', {schedules: [buildSchedule({dueReason: 'new'})]}],
  ['no cause for being out of service', {status: 'out_of_service'}],
])('an asset with %s is blocked', (_name, overrides) => {
  expect(listRestrictions(buildAsset(overrides), NOW)).toEqual([
    {code: 'unknown', level: 'blocking'},
  ]);
});

test.each([
  ['code', {code: 'recalled', level: 'advisory'}],
  ['level', {code: 'open_issue', level: 'severe'}],
])('a restriction with an unknown %s blocks', (_name, restriction) => {
  expect(getReadiness([restriction])).toBe('blocked');
});

test('an unsent failure blocks the asset', () => {
  const asset = buildAsset({localBlock: LOCAL_BLOCK});

  expect(listRestrictions(asset, NOW)).toEqual([
    {code: 'blocking_issue', level: 'blocking'},
  ]);
});

test('an unsent failure and its issue are one restriction', () => {
  const asset = buildAsset({
    localBlock: LOCAL_BLOCK,
    openIssues: [{id: 'issue-1', isBlocking: true}],
  });

  expect(listRestrictions(asset, NOW)).toEqual([
    {code: 'blocking_issue', level: 'blocking', refId: 'issue-1'},
  ]);
});

test('a blocking draft blocks the asset', () => {
  expect(listRestrictions(buildAsset(DRAFT_BLOCK), NOW)).toEqual([
    {code: 'blocking_issue', level: 'blocking', isDraft: true},
  ]);
});

test('a blocking draft is not a submitted block', () => {
  const restrictions = listRestrictions(buildAsset(DRAFT_BLOCK), NOW);

  expect(hasSubmittedBlock(restrictions)).toBe(false);
});

test.each([
  ['in date', {}, Date.parse('2030-06-17T08:00:00Z')],
  [
    'assigned an earlier one-off inspection',
    {oneOffAssignments: [{id: 'one-off', dueAt: '2030-06-14T12:00:00Z'}]},
    Date.parse('2030-06-14T12:00:00Z'),
  ],
  ['never inspected', {schedules: [buildSchedule({lastPassedAt: null})]}, 0],
  ['archived', {status: 'archived'}, null],
])('getReadyUntilMs of an asset that is %s', (_name, overrides, expected) => {
  expect(getReadyUntilMs(buildAsset(overrides))).toBe(expected);
});
