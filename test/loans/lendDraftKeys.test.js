import {createLendDraft} from '@domain/lendDraft';
import {getDraft, saveDraft} from '@sync/drafts';
import {resolveLendDraftKey} from '@sync/queries/lendDrafts';
import {storeChanges} from '../fakes/database';
import {startEngine} from '../sync/support';

let database;

const openDraft = async params =>
  getDraft(database, await resolveLendDraftKey(database, params));

beforeEach(async () => {
  ({database} = await startEngine());
});

describe('a draft whose asset was replaced', () => {
  beforeEach(() => saveDraft(database, 'loan:saw', createLendDraft('drill')));

  test('does not open for its first asset', async () => {
    expect(await openDraft({assetId: 'saw'})).toBeNull();
  });

  test('opens for its current asset', async () => {
    expect(await openDraft({assetId: 'drill'})).toMatchObject({
      assetIds: ['drill'],
    });
  });
});

describe('the draft of a collection', () => {
  beforeEach(async () => {
    const record = {id: 'request', assetId: 'saw', status: 'approved'};
    await storeChanges(database, [
      {entity: 'loanRequest', id: record.id, record},
    ]);
    await saveDraft(database, 'loan:request', createLendDraft('saw'));
  });

  test('opens for its request', async () => {
    expect(
      await openDraft({assetId: 'saw', loanRequestId: 'request'}),
    ).toMatchObject({assetIds: ['saw']});
  });

  test('does not open for a direct loan of its asset', async () => {
    expect(await openDraft({assetId: 'saw'})).toBeNull();
  });
});
