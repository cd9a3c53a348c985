import {
  advanceTime,
  buildEntry,
  buildErrorResponse,
  buildFailure,
  startEngine,
  throwNetworkError,
} from './support';

const HANDOVER = {isRefusalFinal: true};

let engine;
let server;

beforeEach(async () => {
  engine = await startEngine();
  server = engine.server;
});

const refuseRequest = () => buildErrorResponse(403, 'permission_denied');

const refuseOnlineLoan = ({recordedOffline}) =>
  recordedOffline ? null : buildErrorResponse(409, 'asset_on_loan');

const delayHandler = (handler, delayMs) => body =>
  new Promise(resolve => setTimeout(() => resolve(handler(body)), delayMs));

test('a refused record blocks only its dependants', async () => {
  server.handlersByUrl['/loan'] = refuseRequest;

  const responses = await engine.submitEntries([
    buildEntry('loan'),
    buildEntry('return', {dependencyId: 'loan'}),
    buildEntry('check'),
  ]);

  expect(responses.map(({state}) => state)).toEqual([
    'refused',
    'pending',
    'acknowledged',
  ]);
});

test('a successful retry also sends the dependants', async () => {
  server.handlersByUrl['/loan'] = refuseRequest;
  await engine.submitEntries([
    buildEntry('loan'),
    buildEntry('return', {dependencyId: 'loan'}),
  ]);
  server.handlersByUrl = {};

  await engine.outbox.retryEntry('loan');

  expect(await engine.getEntryState('return')).toBe('acknowledged');
});

test('a refused record can be discarded', async () => {
  server.handlersByUrl['/check'] = refuseRequest;
  await engine.submitEntries([buildEntry('check')]);

  await engine.outbox.discardEntry('check');

  expect(await engine.getEntryState('check')).toBeNull();
});

test('a refused failure cannot be discarded', async () => {
  server.handlersByUrl['/failure'] = refuseRequest;
  await engine.submitEntries([buildFailure('failure')]);

  await expect(engine.outbox.discardEntry('failure')).rejects.toThrow(
    'is blocking',
  );
});

test('a refused failure is reported as a critical issue', async () => {
  server.handlersByUrl['/failure'] = refuseRequest;

  await engine.submitEntries([buildFailure('failure')]);

  expect(engine.listRequests('/issues')).toMatchObject([
    {
      body: {
        assetId: 'saw',
        severity: 'critical',
        description: 'Guard sticks open',
      },
    },
  ]);
});

test('an unserviceable return of a refused loan is reported as a critical issue', async () => {
  server.handlersByUrl['/loan'] = refuseRequest;

  await engine.submitEntries([
    buildEntry('loan'),
    buildFailure('return', {dependencyId: 'loan'}),
  ]);

  expect(engine.listRequests('/issues')).toMatchObject([
    {body: {assetId: 'saw', severity: 'critical'}},
  ]);
});

test('the issue for a refused failure is repeated with the same clientId after a network error', async () => {
  server.handlersByUrl['/failure'] = refuseRequest;
  server.handlersByUrl['/issues'] = jest
    .fn()
    .mockImplementationOnce(throwNetworkError);
  await engine.submitEntries([buildFailure('failure')]);

  await advanceTime(1000);

  const [firstRequest, secondRequest] = engine.listRequests('/issues');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('a handover refused while the user waits is never sent again', async () => {
  server.handlersByUrl['/loan'] = refuseOnlineLoan;
  await engine.submitEntries([buildEntry('loan')], HANDOVER);

  await engine.outbox.sendUnsentWork();

  expect(engine.listPostedUrls()).toEqual(['/loan']);
});

test('a refusal stops a handover on a full disk too', async () => {
  server.handlersByUrl['/loan'] = body => {
    engine.device.isStorageFull = true;
    return refuseOnlineLoan(body);
  };

  const [response] = await engine.submitEntries([buildEntry('loan')], HANDOVER);
  engine.device.isStorageFull = false;
  await engine.outbox.sendUnsentWork();

  expect(response).toMatchObject({
    state: 'refused',
    errorCode: 'asset_on_loan',
  });
  expect(engine.listPostedUrls()).toEqual(['/loan']);
});

test('in one handover, a refusal just before the 5 s timeout is final and one just after it is not', async () => {
  server.handlersByUrl['/early'] = delayHandler(refuseOnlineLoan, 4999);
  server.handlersByUrl['/late'] = delayHandler(refuseOnlineLoan, 2);
  const entries = [buildEntry('early'), buildEntry('late', {assetId: 'drill'})];

  const {responses} = await engine.outbox.submitEntries(entries, HANDOVER);
  await advanceTime(6000);

  expect((await responses).map(({state}) => state)).toEqual([
    'refused',
    'pending',
  ]);
  expect(await engine.getEntryState('early')).toBe('refused');
  expect(await engine.getEntryState('late')).toBe('acknowledged');
});
