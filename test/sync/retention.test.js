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

const submitInspection = () =>
  engine.submitEntries([buildEntry('inspection', {mediaKeys: [photoKey]})]);

const hasEntry = async () =>
  (await engine.getEntryState('inspection')) !== null;

const hasPhoto = () =>
  engine.device.disk.has(`users/sam/captures/${photoKey}.jpg`);

const pullDaily = async dayCount => {
  for (let index = 0; index < dayCount; index++) {
    server.timeMs += DAY_MS;
    await engine.pullChanges();
  }
};

describe.each([
  ['record', hasEntry],
  ['photo', hasPhoto],
])('a sent %s', (_name, isStored) => {
  beforeEach(() => submitInspection());

  test('is kept for seven days', async () => {
    await pullDaily(7);

    expect(await isStored()).toBe(true);
  });

  test('is then deleted without a relaunch', async () => {
    await pullDaily(9);

    expect(await isStored()).toBe(false);
  });

  test('is kept when the device clock jumps forward', async () => {
    await pullDaily(1);

    jest.setSystemTime(Date.now() + 400 * DAY_MS);
    await pullDaily(1);

    expect(await isStored()).toBe(true);
  });
});

test.each([
  ['record is unsent', '/inspection', throwNetworkError],
  ['record is refused', '/inspection', () => buildErrorResponse(403)],
  ['upload is unsent', '/media', throwNetworkError],
  ['upload is refused', '/media', () => buildErrorResponse(400)],
])('a photo is kept while its %s', async (_name, url, handler) => {
  server.handlersByUrl[url] = handler;
  await submitInspection();

  await pullDaily(20);

  expect(hasPhoto()).toBe(true);
});

test('the seven days of a photo begin when its upload is confirmed', async () => {
  await pullDaily(1);
  server.handlersByUrl['/media'] = throwNetworkError;
  await submitInspection();
  await pullDaily(9);
  server.handlersByUrl = {};
  await engine.outbox.sendPendingItems();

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
  await submitInspection();
  await pullDaily(8);
  server.epoch = 'epoch-2';

  await pullDaily(1);
  await advanceTime();

  expect(engine.listRequests('/inspection')).toHaveLength(2);
  expect(engine.listRequests('/media')).toHaveLength(2);
});
