import {listRequirements} from '@domain/requirements';
import {listRestrictions} from '@domain/restrictions';
import {buildAsset, buildSchedule} from '../fakes/assets';

const listAssetRequirements = overrides => {
  const asset = buildAsset(overrides);
  const at = Date.parse('2030-06-13T08:00:00Z');
  return listRequirements(asset, listRestrictions(asset, {at}));
};

test('requirements are ordered by level, with those that are met last', () => {
  const requirements = listAssetRequirements({
    status: 'out_of_service',
    openIssues: [
      {id: 'minor-issue', isBlocking: false},
      {id: 'critical-issue', isBlocking: true},
    ],
    oneOffAssignments: [{id: 'one-off', dueAt: '2030-06-12T08:00:00Z'}],
  });

  expect(requirements.map(({key, level}) => [key, level])).toEqual([
    ['critical-issue', 'blocking'],
    ['one-off', 'check_required'],
    ['minor-issue', 'advisory'],
    ['schedule-1', 'met'],
  ]);
});

test('a schedule with two restrictions is one requirement', () => {
  const schedule = buildSchedule({
    lastPassedAt: null,
    nextDueAt: '2030-06-12T08:00:00Z',
  });

  expect(listAssetRequirements({schedules: [schedule]})).toMatchObject([
    {codes: ['never_inspected', 'inspection_overdue']},
  ]);
});

test('a blocking draft is the first requirement', () => {
  const [requirement] = listAssetRequirements({blockingDraftKey: 'issue:new'});

  expect(requirement).toMatchObject({kind: 'draft', level: 'blocking'});
});

test('an archived asset has no requirements', () => {
  expect(listAssetRequirements({status: 'archived'})).toEqual([]);
});

test.each([
  [true, {openIssues: [{id: 'issue-1', isBlocking: true}]}],
  [true, {missingSince: '2030-06-12T08:00:00Z'}],
  [false, {blockingDraftKey: 'issue:new'}],
  [
    false,
    {
      certificates: [
        {certificateTypeId: 'type-1', requiredAt: '2030-06-12T08:00:00Z'},
      ],
    },
  ],
])(
  'isSuspended of the primary schedule is %s with %j',
  (expected, overrides) => {
    expect(listAssetRequirements(overrides).at(-1).isSuspended).toBe(expected);
  },
);
