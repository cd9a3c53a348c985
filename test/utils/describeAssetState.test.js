import {listRestrictions} from '@domain/restrictions';
import {describeAssetState} from '@utils/describeAssetState';
import {buildAsset, buildSchedule} from '../fakes/assets';

const NOW_MS = Date.parse('2030-06-13T08:00:00Z');
const YESTERDAY = '2030-06-12T08:00:00Z';
const TOMORROW = '2030-06-14T08:00:00Z';

beforeEach(() => jest.useFakeTimers({now: NOW_MS}));

test.each([
  [
    'Checked yesterday',
    {schedules: [buildSchedule({lastPassedAt: YESTERDAY})]},
  ],
  ['Checked 3 days ago', {lastCheckAt: YESTERDAY}],
  ['Check due tomorrow', {schedules: [buildSchedule({nextDueAt: TOMORROW})]}],
  ['Check overdue', {schedules: [buildSchedule({nextDueAt: YESTERDAY})]}],
  ['No check passed yet', {schedules: [buildSchedule({lastPassedAt: null})]}],
  [
    'Check before use',
    {
      schedules: [
        buildSchedule(),
        buildSchedule({id: 'new', lastPassedAt: null}),
      ],
    },
  ],
  [
    'Re-check due',
    {
      schedules: [
        buildSchedule({dueReason: 'reinspection', nextDueAt: YESTERDAY}),
      ],
    },
  ],
  ['Back tomorrow', {status: 'on_loan', loanDueAt: TOMORROW}],
  ['Return overdue', {status: 'on_loan', loanDueAt: YESTERDAY}],
  ['Since yesterday', {status: 'archived', statusChangedAt: YESTERDAY}],
  ['Fault not submitted', {blockingDraftKey: 'issue:asset-1'}],
  ['Not confirmed', {schedules: undefined}],
])('the note of an asset can be "%s"', (expectedText, overrides) => {
  const asset = buildAsset(overrides);
  const restrictions = listRestrictions(asset, {at: NOW_MS});

  expect(describeAssetState(asset, {restrictions}).text).toBe(expectedText);
});
