import {createInspectionDraft, parseTextAnswer} from '@domain/inspectionDraft';
import {listResumableDrafts} from '@screens/MainStack/Inspections/listResumableDrafts';
import {saveDraft} from '@sync/drafts';
import {isDraftBlocking} from '@domain/inspectionRules';
import {ASSET, createDatabase} from '../assignments/support';

test.each([
  [' nail ', 'nail'],
  ['na', 'NA'],
  [' ', null],
])('the text %j is the answer %j', (text, expectedValue) => {
  expect(parseTextAnswer(text)).toBe(expectedValue);
});

test.each([
  ['pass', null, false],
  ['fail', null, true],
  ['pass', 1, true],
])(
  'a draft with the critical answer %s and condition score %s is blocking: %s',
  (value, score, expected) => {
    const draft = {
      checklist: {items: [{id: 'guard', type: 'pass_fail', critical: true}]},
      answersByItemId: {guard: {value}},
      condition: {score},
    };

    expect(isDraftBlocking(draft)).toBe(expected);
  },
);

test('the draft of a deleted asset is not offered', async () => {
  const database = await createDatabase([]);
  for (const assetId of [ASSET.id, 'deleted']) {
    await saveDraft(
      database,
      `inspection:${assetId}:tools`,
      createInspectionDraft({assetId, checklist: {items: []}}),
    );
  }

  const drafts = await listResumableDrafts(database);

  expect(drafts.map(draft => draft.assetId)).toEqual(['saw']);
});
