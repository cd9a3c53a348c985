import {getDraft, saveDraft} from '@sync/drafts';
import {
  advanceTime,
  buildEntry,
  buildErrorResponse,
  buildFailure,
  startEngine,
  throwNetworkError,
} from './support';

let engine;
let server;

beforeEach(async () => {
  engine = await startEngine();
  server = engine.server;
});

test.each([
  ['an unsent', throwNetworkError],
  ['a refused', () => buildErrorResponse(403)],
])('a pull does not undo the block of %s failure', async (_name, handler) => {
  server.handlersByUrl['/failure'] = handler;
  await engine.submitEntries([buildFailure('failure')]);

  await engine.pullChanges();

  expect(await engine.getAssetStatus()).toBe('out_of_service');
});

test('a pull that began before the acknowledgement does not undo the block', async () => {
  server.handlersByUrl['/sync'] = jest
    .fn(throwNetworkError)
    .mockImplementationOnce(
      () => new Promise(resolve => setTimeout(resolve, 100)),
    );
  engine.pullChanges();
  await advanceTime();
  await engine.submitEntries([buildFailure('failure')]);

  await advanceTime(100);

  expect(await engine.getAssetStatus()).toBe('out_of_service');
});

test("a pull that began after the acknowledgement applies the server's status", async () => {
  await engine.submitEntries([buildFailure('failure')]);

  await engine.pullChanges();

  expect(await engine.getAssetStatus()).toBe('available');
});

test('a submission on a full disk fails and keeps the draft', async () => {
  await saveDraft(engine.database, 'draft', {note: 'Sticks open'});
  engine.device.isStorageFull = true;

  const submission = engine.submitEntries([buildEntry('inspection')], {
    draftKey: 'draft',
  });

  await expect(submission).rejects.toMatchObject({code: 'storage_failed'});
  expect(await getDraft(engine.database, 'draft')).toEqual({
    note: 'Sticks open',
  });
});

test('a record whose acknowledgement met a full disk is sent again, and its photo follows', async () => {
  server.handlersByUrl['/inspection'] = jest.fn().mockImplementationOnce(() => {
    engine.device.isStorageFull = true;
  });
  await engine.submitEntries([
    buildEntry('inspection', {mediaKeys: [await engine.storePhoto()]}),
  ]);
  engine.device.isStorageFull = false;

  await advanceTime(1000);

  expect(engine.listPostedUrls()).toEqual([
    '/inspection',
    '/inspection',
    '/media',
  ]);
});
