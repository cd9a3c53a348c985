import {
  createInspectionDraft,
  getStaleReason,
  parseTextAnswer,
  restartDraft,
} from '@domain/inspectionDraft';
import {listResumableDrafts} from '@screens/MainStack/Inspections/listResumableDrafts';
import {saveDraft} from '@sync/drafts';
import {ASSET, createDatabase} from '../assignments/support';
import {buildDraft, CHECKLIST, NOW, READINGS} from './support';

const BLOCKED_ASSET = {
  ...ASSET,
  status: 'out_of_service',
  statusChangedAt: '2030-06-13T08:30:00Z',
  openIssues: [{id: 'cracked', isBlocking: true}],
};
const REPAIRED_ASSET = {...ASSET, returnedToServiceAt: '2030-06-13T08:30:00Z'};
const LENT_ASSET = {
  ...ASSET,
  status: 'on_loan',
  statusChangedAt: '2030-06-13T08:30:00Z',
};

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(NOW)));

test.each([
  [' nail ', 'nail'],
  ['na', 'NA'],
  [' ', null],
])('the text %j is the answer %j', (text, expectedValue) => {
  expect(parseTextAnswer(text)).toBe(expectedValue);
});

test.each([
  ['exactly 12 hours ago', null, '2030-06-12T21:00:00Z', ASSET],
  ['over 12 hours ago', 'expired', '2030-06-12T20:59:59Z', ASSET],
  ['before a block', 'blocked', '2030-06-13T08:00:00Z', BLOCKED_ASSET],
  ['after a block', null, '2030-06-13T08:45:00Z', BLOCKED_ASSET],
  ['before a repair', 'repaired', '2030-06-13T08:00:00Z', REPAIRED_ASSET],
  ['after a repair', null, '2030-06-13T08:45:00Z', REPAIRED_ASSET],
  ['before a loan', null, '2030-06-13T08:00:00Z', LENT_ASSET],
])(
  'a draft started %s has the stale reason %s',
  (_name, expectedReason, startedAt, asset) => {
    expect(getStaleReason({startedAt}, asset)).toBe(expectedReason);
  },
);

test('a slow clock does not date a new draft before a known repair', () => {
  const asset = {...ASSET, returnedToServiceAt: '2030-06-13T09:04:00.123456Z'};

  expect(createInspectionDraft({asset, checklist: CHECKLIST}).startedAt).toBe(
    '2030-06-13T09:04:00.123456Z',
  );
});

describe('a restarted draft', () => {
  const restartExpiredDraft = overrides =>
    restartDraft(
      buildDraft({
        startedAt: '2030-06-10T09:00:00Z',
        reading: READINGS.outside,
        ...overrides,
      }),
      {
        asset: ASSET,
        checklist: {...CHECKLIST, version: 2},
      },
    );

  test('starts now', () => {
    expect(restartExpiredDraft().startedAt).toBe(NOW);
  });

  test.each(['pass', 'na'])(
    'keeps a failed answer and drops the answer %s',
    guard => {
      const {answersByItemId} = restartExpiredDraft({guard, vents: 'fail'});

      expect(answersByItemId).toEqual({
        vents: expect.objectContaining({value: 'fail', note: 'Full of dust'}),
      });
    },
  );

  test.each([
    [4, null],
    [1, 1],
  ])('turns the condition score %d into %s', (score, expectedScore) => {
    expect(restartExpiredDraft({score}).condition.score).toBe(expectedScore);
  });

  test('keeps the reading and checklist of a kept answer', () => {
    expect(restartExpiredDraft({vents: 'fail'})).toMatchObject({
      reading: READINGS.outside,
      checklist: {version: 1},
    });
  });

  test('drops its reading and checklist if it keeps no answer', () => {
    expect(restartExpiredDraft()).toMatchObject({
      reading: null,
      checklist: {version: 2},
    });
  });
});

test('the draft of a deleted asset is not offered', async () => {
  const database = await createDatabase([]);
  for (const assetId of [ASSET.id, 'deleted']) {
    await saveDraft(
      database,
      `inspection:${assetId}:tools`,
      buildDraft({assetId}),
    );
  }

  const drafts = await listResumableDrafts(database);

  expect(drafts.map(draft => draft.assetId)).toEqual(['saw']);
});
