import {computeBackoffMs} from '@sync/backoff';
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

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a network error', throwNetworkError],
  ['408', () => buildErrorResponse(408)],
  ['429', () => buildErrorResponse(429)],
  ['500', () => buildErrorResponse(500)],
  ['a 403 page from a proxy', () => ({status: 403, data: '<html></html>'})],
  [
    'a 200 page from a captive portal',
    () => ({status: 200, data: '<html></html>'}),
  ],
  ['JSON without an id', () => ({status: 200, data: {captive: true}})],
])('a record is sent again after %s', async (_name, handler) => {
  server.handlersByUrl['/inspection'] = jest
    .fn()
    .mockImplementationOnce(handler);
  await engine.submitEntries([buildEntry('inspection')]);

  await advanceTime(1000);

  expect(engine.listPostedUrls()).toEqual(['/inspection', '/inspection']);
});

test.each([
  [1, 0, 500],
  [1, 1, 1000],
  [3, 1, 4000],
  [50, 0, 30000],
  [50, 1, 60000],
])(
  'the backoff after %i failures with the random value %i is %i ms',
  (failureCount, randomValue, expectedMs) => {
    jest.spyOn(Math, 'random').mockReturnValueOnce(randomValue);

    expect(computeBackoffMs(failureCount)).toBe(expectedMs);
  },
);

test.each([
  ['reconnection', network => network.emitConnectivity(true)],
  ['foreground', network => network.emitForeground()],
])('a record is sent at once on %s', async (_name, emitEvent) => {
  server.handlersByUrl['/inspection'] = jest
    .fn()
    .mockImplementationOnce(throwNetworkError);
  await engine.submitEntries([buildEntry('inspection')]);

  emitEvent(engine.network);
  await advanceTime();

  expect(await engine.getEntryState('inspection')).toBe('acknowledged');
});

describe('after a 401', () => {
  beforeEach(async () => {
    server.handlersByUrl['/inspection'] = () => buildErrorResponse(401);
    await engine.submitEntries([buildEntry('inspection')]);
    await advanceTime(120000);
  });

  test('the request is not repeated', () => {
    expect(engine.listPostedUrls()).toEqual(['/inspection']);
  });

  test('the record stays pending', async () => {
    expect(await engine.getEntryState('inspection')).toBe('pending');
  });
});

test('a record whose response was lost is repeated with its clientId and recordedOffline', async () => {
  server.handlersByUrl['/loan'] = jest
    .fn()
    .mockImplementationOnce(throwNetworkError);
  await engine.submitEntries([buildEntry('loan')], {isRefusalFinal: true});

  await engine.outbox.sendPendingItems();

  expect(engine.listRequests('/loan').map(({body}) => body)).toEqual([
    {clientId: 'loan', recordedOffline: false},
    {clientId: 'loan', recordedOffline: true},
  ]);
});

test('a server error delays only the later records of the same asset', async () => {
  server.handlersByUrl['/first'] = () => buildErrorResponse(500);

  await engine.submitEntries([
    buildEntry('first'),
    buildEntry('second'),
    buildEntry('other', {assetId: 'drill'}),
  ]);

  expect(engine.listPostedUrls()).toEqual(['/first', '/other']);
});

test('a server error delays a later record of another asset with the same orderingKey', async () => {
  server.handlersByUrl['/first'] = () => buildErrorResponse(500);

  await engine.submitEntries([
    buildEntry('first', {orderingKey: 'site'}),
    buildEntry('second', {assetId: 'drill', orderingKey: 'site'}),
  ]);

  expect(engine.listPostedUrls()).toEqual(['/first']);
});

test('records without an asset or an orderingKey do not delay each other', async () => {
  server.handlersByUrl['/first'] = () => buildErrorResponse(500);

  await engine.submitEntries([
    buildEntry('first', {assetId: null}),
    buildEntry('second', {assetId: null}),
  ]);

  expect(engine.listPostedUrls()).toEqual(['/first', '/second']);
});

test('a failure overtakes an earlier record that has a server error', async () => {
  server.handlersByUrl['/inspection'] = () => buildErrorResponse(500);

  await engine.submitEntries([
    buildEntry('inspection'),
    buildFailure('failure'),
  ]);

  expect(await engine.getEntryState('failure')).toBe('acknowledged');
});

test('an asset with a failure is sent before the backlog, in its own order', async () => {
  server.handlersByUrl['/backlog'] = jest
    .fn()
    .mockImplementationOnce(throwNetworkError);
  await engine.submitEntries([
    buildEntry('backlog', {assetId: 'drill'}),
    buildEntry('loan'),
    buildFailure('failure'),
  ]);
  server.requests.length = 0;

  await engine.outbox.sendPendingItems();

  expect(engine.listPostedUrls()).toEqual(['/loan', '/failure', '/backlog']);
});

test('a record whose user is waiting is sent before the backlog', async () => {
  server.handlersByUrl['/backlog'] = throwNetworkError;
  await engine.submitEntries([buildEntry('backlog', {assetId: 'drill'})]);

  const [response] = await engine.submitEntries([buildEntry('loan')]);

  expect(response.state).toBe('acknowledged');
});

test('a photo is uploaded only after its record is acknowledged', async () => {
  server.handlersByUrl['/inspection'] = jest
    .fn()
    .mockReturnValueOnce(buildErrorResponse(500));
  await engine.submitEntries([
    buildEntry('inspection', {mediaKeys: [await engine.storePhoto()]}),
  ]);

  await engine.outbox.sendPendingItems();

  expect(engine.listPostedUrls()).toEqual([
    '/inspection',
    '/inspection',
    '/media',
  ]);
});

test('a stalled upload does not delay a record', async () => {
  server.handlersByUrl['/media'] = () => new Promise(() => {});
  await engine.submitEntries([
    buildEntry('inspection', {mediaKeys: [await engine.storePhoto()]}),
  ]);

  await engine.submitEntries([buildFailure('failure')]);

  expect(engine.listPostedUrls()).toEqual([
    '/inspection',
    '/media',
    '/failure',
  ]);
});

describe('the status', () => {
  const respondWithServerError = () => buildErrorResponse(500, 'server_error');

  test('has the error of a record that must be sent again', async () => {
    server.handlersByUrl['/inspection'] = respondWithServerError;

    await engine.submitEntries([buildEntry('inspection')]);

    expect(engine.getStatus().sendErrorCode).toBe('server_error');
  });

  test('has the error of a photo that must be sent again', async () => {
    server.handlersByUrl['/media'] = respondWithServerError;
    const mediaKeys = [await engine.storePhoto()];

    await engine.submitEntries([buildEntry('inspection', {mediaKeys})]);

    expect(engine.getStatus().sendErrorCode).toBe('server_error');
  });

  test('has no send error once the retry has succeeded', async () => {
    server.handlersByUrl['/inspection'] = jest
      .fn()
      .mockImplementationOnce(respondWithServerError);
    await engine.submitEntries([buildEntry('inspection')]);

    await advanceTime(1000);

    expect(engine.getStatus().sendErrorCode).toBeNull();
  });
});
