import {buildLendItem, isItemUnavailable} from '@domain/lendDraft';
import {
  describeLoanRestriction,
  findRequiredTemplateId,
} from '@domain/loanRestrictions';
import {describeBlock, describeUnavailability} from '@domain/loanRules';
import {buildAsset, buildSchedule, NOW_MS} from './assetExamples';

const BLOCKING_ISSUES = [{id: 'issue', isBlocking: true}];
const ADVISORY_ISSUES = [{id: 'issue', isBlocking: false}];
const LOAN_DUE_AT = '2027-01-09T17:00:00Z';

const buildItem = (assetFields, condition = {score: 4}) =>
  buildLendItem(buildAsset(assetFields), {
    condition,
    issues: [{id: 'issue', description: 'Cable sheath split'}],
    at: NOW_MS,
  });

test.each([
  [{status: 'archived'}, 'is archived'],
  [{openIssues: BLOCKING_ISSUES}, 'is out of service'],
  [{blockingDraftKey: 'issue:saw'}, 'unfinished work on this device'],
  [{status: 'quarantined'}, 'is marked Do not use'],
  [{loanDueAt: LOAN_DUE_AT}, 'is already on loan'],
])('an asset with %j cannot be lent', (assetFields, expectedReason) => {
  const {asset, restrictions} = buildItem(assetFields);

  expect(describeUnavailability(asset, restrictions)).toContain(expectedReason);
});

test.each([
  ['a required inspection', {schedules: [buildSchedule({lastPassedAt: null})]}],
  ['an advisory issue', {openIssues: ADVISORY_ISSUES}],
])('an asset with %s can be lent', (_name, assetFields) => {
  expect(isItemUnavailable(buildItem(assetFields))).toBe(false);
});

test('an open loan does not block an approval', () => {
  const {asset, restrictions} = buildItem({loanDueAt: LOAN_DUE_AT});

  expect(describeBlock(asset, restrictions)).toBeUndefined();
});

test('an item that only its own score blocks is not unavailable', () => {
  const item = buildItem({blockingDraftKey: 'loan:new'}, {score: 1});

  expect(isItemUnavailable(item)).toBe(false);
});

test('an item with a blocking issue is unavailable whatever its score', () => {
  const item = buildItem(
    {blockingDraftKey: 'loan:new', openIssues: BLOCKING_ISSUES},
    {score: 1},
  );

  expect(isItemUnavailable(item)).toBe(true);
});

test('a shown issue has its description', () => {
  expect(buildItem({openIssues: ADVISORY_ISSUES}).shownRestrictions).toEqual([
    {
      code: 'open_issue',
      level: 'advisory',
      refId: 'issue',
      description: 'Cable sheath split',
    },
  ]);
});

test('an overdue one-off assignment requires its own template', () => {
  const {asset, shownRestrictions} = buildItem({
    oneOffAssignments: [
      {id: 'assignment', templateId: 'storm', dueAt: '2027-01-07T17:00:00Z'},
    ],
  });

  expect(findRequiredTemplateId(asset, shownRestrictions[0])).toBe('storm');
});

test.each([
  [{code: 'never_inspected'}, 'PT-008 needs its first check before use.'],
  [{code: 'open_issue'}, 'PT-008 has an open issue.'],
  [
    {code: 'open_issue', description: 'Cable sheath split.'},
    'PT-008 has an open issue: “Cable sheath split”.',
  ],
  [
    {code: 'recalled'},
    'PT-008 has a note that needs a newer version of the app.',
  ],
])('the restriction %j reads "%s"', (restriction, expectedText) => {
  expect(describeLoanRestriction(restriction, 'PT-008')).toBe(expectedText);
});
