import {waitFor} from '@testing-library/react-native';
import {
  markNotificationsRead,
  startReadMarkerSender,
  storeReadMarkers,
} from '@sync/notificationReads';
import {
  countUnreadNotifications,
  listNotifications,
} from '@sync/queries/notifications';
import {createListenerSet} from '@utils/createListenerSet';
import {createDatabase, storeRecords} from '../assignments/support';

const NOTIFICATION = {
  id: 'overdue',
  refId: 'loan',
  deduplicationKey: 'loan:overdue:0',
  readAt: null,
};
const LATER_NOTIFICATION = {
  ...NOTIFICATION,
  id: 'unsafe',
  deduplicationKey: 'loan:unsafe:issue',
};

let database;
let stopSender;

const storeNotification = notification =>
  storeRecords(database, 'notification', [notification]);

const startSender = sendRequest => {
  const socketListeners = createListenerSet();
  stopSender = startReadMarkerSender({
    httpClient: {sendRequest},
    syncEngine: {
      database,
      pullChanges: async () => null,
      subscribeToMessages: socketListeners.addListener,
    },
  });
  return {
    connectSocket: () => socketListeners.notifyListeners({type: 'ready'}),
  };
};

beforeEach(async () => {
  database = await createDatabase([]);
  await storeNotification(NOTIFICATION);
});

afterEach(() => stopSender?.());

test('a marked notification is read without the server', async () => {
  await markNotificationsRead(database, 'loan');

  expect(await listNotifications(database, {}, 10)).toMatchObject([
    {isUnread: false},
  ]);
});

test('a notification that arrives after its record was opened is unread', async () => {
  await markNotificationsRead(database, 'loan');

  await storeNotification(LATER_NOTIFICATION);

  expect(await listNotifications(database, {isUnread: true}, 10)).toMatchObject(
    [{id: 'unsafe', isUnread: true}],
  );
});

test('the notification of a pressed alert arrives as read', async () => {
  await storeReadMarkers(database, [LATER_NOTIFICATION.deduplicationKey]);

  await storeNotification(LATER_NOTIFICATION);

  expect(await countUnreadNotifications(database)).toBe(1);
});

test('a marker that could not be sent is sent on the next connection', async () => {
  const sendRequest = jest.fn().mockRejectedValueOnce({code: 'network_error'});
  await markNotificationsRead(database);
  const {connectSocket} = startSender(sendRequest);
  await waitFor(() => expect(sendRequest).toHaveBeenCalled());

  connectSocket();

  await waitFor(() => expect(sendRequest).toHaveBeenCalledTimes(2));
  expect(sendRequest.mock.lastCall[0].data).toEqual({
    deduplicationKeys: ['loan:overdue:0'],
  });
});

test('many markers are sent in batches, each once', async () => {
  const sendRequest = jest.fn();
  await storeReadMarkers(
    database,
    Array.from({length: 501}, (_key, index) => `key:${index}`),
  );

  startSender(sendRequest);

  await waitFor(() =>
    expect(
      sendRequest.mock.calls.map(([{data}]) => data.deduplicationKeys.length),
    ).toEqual([500, 1]),
  );
});
