import {
  advanceTime,
  buildEntry,
  buildErrorResponse,
  buildFailure,
  startEngine,
  throwNetworkError,
} from './support';

const LOAN_OPTIONS = {isRefusalFinal: true};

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
    buildEntry('inspection'),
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
  server.handlersByUrl['/inspection'] = refuseRequest;
  await engine.submitEntries([buildEntry('inspection')]);

  await engine.outbox.discardEntry('inspection');

  expect(await engine.getEntryState('inspection')).toBeNull();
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
  await engine.submitEntries([buildEntry('loan')], LOAN_OPTIONS);

  await engine.outbox.sendPendingItems();

  expect(engine.listPostedUrls()).toEqual(['/loan']);
});

describe('a loan that is refused while the disk is full', () => {
  let response;

  beforeEach(async () => {
    server.handlersByUrl['/loan'] = body => {
      engine.device.isStorageFull = true;
      return refuseOnlineLoan(body);
    };
    [response] = await engine.submitEntries([buildEntry('loan')], LOAN_OPTIONS);
  });

  test('is shown as refused', () => {
    expect(response).toMatchObject({
      state: 'refused',
      errorCode: 'asset_on_loan',
    });
  });

  test('is not sent again', async () => {
    engine.device.isStorageFull = false;

    await engine.outbox.sendPendingItems();

    expect(engine.listPostedUrls()).toEqual(['/loan']);
  });
});

describe('two loans that are refused just before and just after the 5 s timeout', () => {
  let submission;

  beforeEach(async () => {
    server.handlersByUrl['/early'] = delayHandler(refuseOnlineLoan, 4999);
    server.handlersByUrl['/late'] = delayHandler(refuseOnlineLoan, 2);
    const entries = [
      buildEntry('early'),
      buildEntry('late', {assetId: 'drill'}),
    ];
    submission = await engine.outbox.submitEntries(entries, LOAN_OPTIONS);
    await advanceTime(6000);
  });

  test('are shown as refused and pending', async () => {
    expect(await submission.responses).toMatchObject([
      {state: 'refused'},
      {state: 'pending'},
    ]);
  });

  test('end as refused and acknowledged', async () => {
    expect(
      await Promise.all(['early', 'late'].map(engine.getEntryState)),
    ).toEqual(['refused', 'acknowledged']);
  });
});
