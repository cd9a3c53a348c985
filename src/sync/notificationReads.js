/**
 * A notification that the user has opened has a read marker on the device until the server has it as read.
 * The marker holds the `deduplicationKey`, which a pressed alert has even before its notification is pulled.
 * It is not an outbox entry, since it must not count as unsent work.
 */
import {buildMetadataStatement} from './metadata';
import {listNotifications, READ_MARKER_PREFIX} from './queries/notifications';
import {createRetryingJob} from './retryingJob';
import {OWN_USER_ID} from './userDatabase';

const MARKER_ENTITY = 'notificationReadMarker';
const MAX_KEYS_PER_REQUEST = 500;
const NO_LIMIT = -1;

export const storeReadMarkers = (database, deduplicationKeys) =>
  database.runTransaction(() =>
    deduplicationKeys.map(key =>
      buildMetadataStatement(READ_MARKER_PREFIX + key, key, [
        'notification',
        MARKER_ENTITY,
      ]),
    ),
  );

/** Marks the stored notifications about the record `refId` as read, or all of them without it. */
export const markNotificationsRead = async (database, refId) => {
  const notifications = await listNotifications(
    database,
    {isUnread: true, refId},
    NO_LIMIT,
  );
  if (notifications.length > 0) {
    await storeReadMarkers(
      database,
      notifications.map(({deduplicationKey}) => deduplicationKey),
    );
  }
};

const listMarkedKeys = database =>
  database.selectData('SELECT data FROM metadata WHERE key GLOB ? LIMIT ?', [
    `${READ_MARKER_PREFIX}*`,
    MAX_KEYS_PER_REQUEST,
  ]);

const deleteReadMarkers = (database, deduplicationKeys) =>
  database.runTransaction(() =>
    deduplicationKeys.map(key => [
      'DELETE FROM device_metadata WHERE user_id = ? AND key = ?',
      [OWN_USER_ID, READ_MARKER_PREFIX + key],
      ['notification', MARKER_ENTITY],
    ]),
  );

/** Sends one batch. Its deletion is a change to the markers, which starts the next. */
const sendReadMarkers = async ({
  httpClient,
  syncEngine: {database, pullChanges},
}) => {
  const deduplicationKeys = await listMarkedKeys(database);
  if (deduplicationKeys.length === 0) {
    return;
  }
  await httpClient.sendRequest({
    method: 'POST',
    url: '/notifications/read-all',
    data: {deduplicationKeys},
  });
  const pullError = await pullChanges();
  if (pullError) {
    throw pullError;
  }
  await deleteReadMarkers(database, deduplicationKeys);
};

/** Sends the markers of `account` now, after each change and on each connection. Returns a function that stops. */
export const startReadMarkerSender = account => {
  const {database, subscribeToMessages} = account.syncEngine;
  const job = createRetryingJob(() => sendReadMarkers(account));
  const subscriptions = [
    database.subscribeToChanges(
      entities => entities.has(MARKER_ENTITY) && job.runJob(),
    ),
    subscribeToMessages(({type}) => type === 'ready' && job.runJob()),
  ];
  job.startJob();
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    job.stopJob();
  };
};
