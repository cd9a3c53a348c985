import {advanceTime, startEngine} from './support';

let engine;

beforeEach(async () => {
  engine = await startEngine();
  engine.server.requests.length = 0;
});

const getSocket = () =>
  engine.network.createWebSocket.mock.results.at(-1).value;
const countSockets = () => engine.network.createWebSocket.mock.calls.length;
const countPulls = () => engine.listRequests('/sync').length;

const receiveMessage = async message => {
  getSocket().onmessage({data: JSON.stringify(message)});
  await advanceTime();
};

const connectSocket = async () => {
  await receiveMessage({type: 'ready', version: 1});
  engine.server.requests.length = 0;
};

test('the URL has no token', () => {
  expect(engine.network.createWebSocket.mock.calls).toEqual([
    ['wss://server.test/ws'],
  ]);
});

test('the token is the first message', () => {
  getSocket().onopen();

  expect(getSocket().send.mock.calls).toEqual([['{"token":"access-token"}']]);
});

test('a pull follows each connection', async () => {
  await receiveMessage({type: 'ready', version: 1});

  expect(countPulls()).toBe(1);
});

test('a burst of events causes one pull', async () => {
  await connectSocket();

  await Promise.all(
    [2, 3, 4].map(version => receiveMessage({type: 'change', version})),
  );
  await advanceTime(1500);

  expect(countPulls()).toBe(1);
});

test('a heartbeat is sent after 25 s', async () => {
  await connectSocket();

  await advanceTime(25000);

  expect(getSocket().send.mock.calls).toEqual([['{"type":"ping"}']]);
});

test.each([
  [1, 0],
  [2, 1],
])(
  'after version 1, a pong with version %i causes %i pulls',
  async (version, expectedCount) => {
    await connectSocket();

    await receiveMessage({type: 'pong', version});
    await advanceTime(1500);

    expect(countPulls()).toBe(expectedCount);
  },
);

test('the socket reconnects when a heartbeat has no response for 10 s', async () => {
  await connectSocket();

  await advanceTime(25000 + 10000 + 1000);

  expect(countSockets()).toBe(2);
});

test('the socket reconnects after it closes', async () => {
  getSocket().onclose({code: 1006});
  await advanceTime(1000);

  expect(countSockets()).toBe(2);
});

test('the close code 4401 refreshes the access token', () => {
  getSocket().onclose({code: 4401});

  expect(engine.httpClient.refreshAccessToken).toHaveBeenCalledTimes(1);
});

test('the app polls every 30 s while the socket is down', async () => {
  await connectSocket();

  getSocket().onclose({code: 1006});
  await advanceTime(90000);

  expect(countPulls()).toBe(3);
});

test('the app does not poll while the socket is connected', async () => {
  await connectSocket();

  await advanceTime(34000);

  expect(countPulls()).toBe(0);
});

describe('stopped replication', () => {
  beforeEach(async () => {
    engine.stopReplication();
    engine.network.emitForeground();
    await advanceTime(90000);
  });

  test('does not poll', () => {
    expect(countPulls()).toBe(0);
  });

  test('does not reconnect', () => {
    expect(countSockets()).toBe(1);
  });
});
