import {saveDraft} from '@sync/drafts';
import {
  advanceTime,
  buildEntry,
  buildErrorResponse,
  DAY_MS,
  startEngine,
  throwNetworkError,
} from './support';

let engine;
let server;
let photoKey;

beforeEach(async () => {
  engine = await startEngine();
  server = engine.server;
  photoKey = await engine.storePhoto();
});

const submitCheck = () =>
  engine.submitEntries([buildEntry('check', {mediaKeys: [photoKey]})]);

const hasPhoto = () =>
  engine.device.disk.has(`users/sam/captures/${photoKey}.jpg`);

const pullDaily = async dayCount => {
  for (let index = 0; index < dayCount; index++) {
    server.timeMs += DAY_MS;
    await engine.pullChanges();
  }
};

test('a sent record and its photo are kept for seven days', async () => {
  await submitCheck();

  await pullDaily(7);

  expect(await engine.getEntryState('check')).toBe('acknowledged');
  expect(hasPhoto()).toBe(true);
});

test('a sent record and its photo are then deleted without a relaunch', async () => {
  await submitCheck();

  await pullDaily(9);

  expect(await engine.getEntryState('check')).toBeNull();
  expect(hasPhoto()).toBe(false);
});

test('a device clock that jumps forward expires nothing', async () => {
  await submitCheck();
  await pullDaily(1);

  jest.setSystemTime(Date.now() + 400 * DAY_MS);
  await pullDaily(1);

  expect(await engine.getEntryState('check')).toBe('acknowledged');
  expect(hasPhoto()).toBe(true);
});

test.each([
  ['record is unsent', '/check', throwNetworkError],
  ['record is refused', '/check', () => buildErrorResponse(403)],
  ['upload is unsent', '/media', throwNetworkError],
  ['upload is refused', '/media', () => buildErrorResponse(400)],
])('a photo is kept while its %s', async (_name, url, handler) => {
  server.handlersByUrl[url] = handler;
  await submitCheck();

  await pullDaily(20);

  expect(hasPhoto()).toBe(true);
});

test('the seven days of a photo begin when its upload is confirmed', async () => {
  await pullDaily(1);
  server.handlersByUrl['/media'] = throwNetworkError;
  await submitCheck();
  await pullDaily(9);
  server.handlersByUrl = {};
  await engine.outbox.sendUnsentWork();

  await pullDaily(7);

  expect(hasPhoto()).toBe(true);
});

test('a photo in a draft is kept', async () => {
  await saveDraft(engine.database, 'draft', {photoKeys: [photoKey]});

  await pullDaily(9);

  expect(hasPhoto()).toBe(true);
});

test('a photo that no record or draft names is deleted', async () => {
  await pullDaily(9);

  expect(hasPhoto()).toBe(false);
});

test('a record that is due to expire is replayed to a restored server', async () => {
  await submitCheck();
  await pullDaily(8);
  server.epoch = 'epoch-2';

  await pullDaily(1);
  await advanceTime();

  expect(engine.listRequests('/check')).toHaveLength(2);
  expect(engine.listRequests('/media')).toHaveLength(2);
});
