import {applyOverlays} from '@domain/overlays';
import {buildTransferEntry} from '@domain/transfers';
import {buildAsset} from '../fakes/assets';
import {buildEntry, startEngine, throwNetworkError} from '../sync/support';

const MOVED_AT = '2030-06-14T09:00:00Z';
const ASSET = buildAsset({id: 'saw', siteId: 'leeds', location: 'Rack A'});

const buildTransfer = destination =>
  buildTransferEntry({assetIds: ['saw'], movedAt: MOVED_AT, ...destination});

test.each([
  ['another site', {siteId: 'york'}, ''],
  [
    'a location at another site',
    {siteId: 'york', location: ' Bay 2 '},
    'Bay 2',
  ],
  ['its own site', {siteId: 'leeds'}, 'Rack A'],
])(
  'an unsent transfer to %s places the asset',
  (_name, destination, location) => {
    const {overlays} = buildTransfer(destination);

    expect(applyOverlays(ASSET, overlays)).toMatchObject({
      siteId: destination.siteId,
      location,
      lastSeen: {seenAt: MOVED_AT, siteId: destination.siteId},
    });
  },
);

test('an unsent transfer does not mask a newer move that was pulled', () => {
  const pulledAsset = {...ASSET, movedAt: '2030-06-14T10:00:00Z'};
  const {overlays} = buildTransfer({siteId: 'york'});

  expect(applyOverlays(pulledAsset, overlays).siteId).toBe('leeds');
});

test('an awaited inspection is not sent ahead of an earlier transfer', async () => {
  const engine = await startEngine();
  engine.server.handlersByUrl['/transfers'] = jest
    .fn()
    .mockImplementationOnce(throwNetworkError);
  await engine.submitEntries([buildTransfer({siteId: 'york'})]);

  await engine.submitEntries([buildEntry('inspection')]);

  expect(engine.listPostedUrls()).toEqual([
    '/transfers',
    '/transfers',
    '/inspection',
  ]);
});
