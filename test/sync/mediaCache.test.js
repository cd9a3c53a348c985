import {createMediaStore} from '@sync/mediaStore';
import {createThumbnailPrefetch} from '@sync/thumbnailPrefetch';
import {
  advanceTime,
  buildErrorResponse,
  DAY_MS,
  DOWNLOAD_BYTE_COUNT,
  startEngine,
  throwNetworkError,
} from './support';

let engine;
let server;

beforeEach(async () => {
  engine = await startEngine();
  server = engine.server;
});

const isCached = key =>
  engine.device.disk.has(`media/register-aire-plant/${key}.thumbnail.jpg`);

/** Pulls one asset for each of `photoKeys`, each due a day later than the previous one. */
const pullAssets = photoKeys => {
  server.assets = photoKeys
    .map((key, index) => ({
      id: key,
      status: 'available',
      photoKeys: [key],
      nextDueAt: new Date(server.timeMs + index * DAY_MS).toISOString(),
    }))
    .reverse();
  return engine.pullChanges();
};

test('a cached photo is available offline by its key', async () => {
  await engine.media.getMediaUri('saw', 'thumbnail');
  server.handlersByUrl['/media/saw'] = throwNetworkError;

  expect(await engine.media.getMediaUri('saw', 'thumbnail')).toBe(
    'file:///media/register-aire-plant/saw.thumbnail.jpg',
  );
});

test('simultaneous requests for a photo share one download', async () => {
  await Promise.all([
    engine.media.getMediaUri('saw', 'thumbnail'),
    engine.media.getMediaUri('saw', 'thumbnail'),
  ]);

  expect(engine.listRequests('/media/saw')).toHaveLength(1);
});

test('a full cache evicts the least recently used photo', async () => {
  const media = createMediaStore({
    ...engine,
    maxCacheBytes: 2 * DOWNLOAD_BYTE_COUNT,
  });

  for (const key of ['saw', 'drill', 'saw', 'hoist']) {
    await media.getMediaUri(key, 'thumbnail');
    await advanceTime();
  }

  expect(['saw', 'drill', 'hoist'].filter(isCached)).toEqual(['saw', 'hoist']);
});

test('a new download survives eviction after the device clock is set back', async () => {
  const media = createMediaStore({
    ...engine,
    maxCacheBytes: DOWNLOAD_BYTE_COUNT,
  });
  await media.getMediaUri('saw', 'thumbnail');
  jest.setSystemTime(Date.now() - DAY_MS);

  await media.getMediaUri('drill', 'thumbnail');

  expect(['saw', 'drill'].filter(isCached)).toEqual(['drill']);
});

test('a photo taken on this device is never evicted', async () => {
  const media = createMediaStore({...engine, maxCacheBytes: 0});
  const key = await engine.storePhoto();

  await media.getMediaUri('saw', 'thumbnail');

  expect(await media.getMediaUri(key, 'full')).toBe(
    `file:///users/sam/captures/${key}.jpg`,
  );
});

test('the prefetch covers the 500 assets due soonest, in that order', async () => {
  const photoKeys = Array.from(
    {length: 501},
    (_value, index) => `photo-${index}`,
  );
  await pullAssets(photoKeys);
  const getMediaUri = jest
    .spyOn(engine.media, 'getMediaUri')
    .mockResolvedValue();

  await createThumbnailPrefetch(engine)();

  expect(getMediaUri.mock.calls.map(([key]) => key)).toEqual(
    photoKeys.slice(0, 500),
  );
});

test('the prefetch after a restart skips cached thumbnails', async () => {
  await pullAssets(['saw', 'drill']);
  await engine.media.getMediaUri('saw', 'thumbnail');
  const getMediaUri = jest.spyOn(engine.media, 'getMediaUri');

  await createThumbnailPrefetch(engine)();

  expect(getMediaUri.mock.calls).toEqual([['drill', 'thumbnail']]);
});

test('the prefetch stops at a network error', async () => {
  await pullAssets(['saw', 'drill']);
  server.handlersByUrl['/media/saw'] = throwNetworkError;

  await createThumbnailPrefetch(engine)();

  expect(engine.listRequests('/media/drill')).toEqual([]);
});

test.each([
  [503, 'service_unavailable', ['saw', 'drill']],
  [404, 'media_pending', ['saw', 'drill']],
  [404, 'not_found', ['drill']],
])(
  'after %i %s for the saw, the next prefetch leaves %j cached',
  async (status, code, expectedKeys) => {
    await pullAssets(['saw', 'drill']);
    server.handlersByUrl['/media/saw'] = jest
      .fn()
      .mockReturnValueOnce(buildErrorResponse(status, code));
    const prefetchThumbnails = createThumbnailPrefetch(engine);
    await prefetchThumbnails();

    await prefetchThumbnails();

    expect(['saw', 'drill'].filter(isCached)).toEqual(expectedKeys);
  },
);

test('photos never evict a document', async () => {
  const media = createMediaStore({
    ...engine,
    maxCacheBytes: DOWNLOAD_BYTE_COUNT,
  });
  const {path} = await media.getDocument('report');

  await media.getMediaUri('saw', 'thumbnail');

  expect(engine.device.disk.has(path)).toBe(true);
});
