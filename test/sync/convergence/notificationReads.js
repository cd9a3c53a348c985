/** A read is no outbox entry: it is sent only while its user's screens are mounted. */
import {
  markNotificationsRead,
  startReadMarkerSender,
} from '@sync/notificationReads';
import {listNotifications} from '@sync/queries/notifications';
import {listRecords} from '../../e2e/support/api';
import {openSession} from './deviceActions';
import {signInTestUser} from './serverActions';

const NO_LIMIT = -1;

const sendReadMarkers = async (device, network) => {
  const account = device.getSessionManager().getActiveAccount();
  const stopSender = startReadMarkerSender(account);
  await network.waitUntilIdle();
  stopSender();
};

export const readNotifications = async context => {
  const {state, device, syncEngine, user, countRecord} = context;
  const {database} = syncEngine;
  const rows = await listNotifications(database, {isUnread: true}, NO_LIMIT);
  if (rows.length > 0) {
    await markNotificationsRead(database);
    countRecord('readMarker');
    const ids = rows.map(({id}) => id);
    state.notificationReads.push({device, userId: user.id, ids});
    await sendReadMarkers(device, state.network);
  }
};

/** Lets each reader use their device again. A restore loses the reads that were sent before it. */
export const expectNotificationReadsStored = async state => {
  const {notificationReads, users, network, isRestored} = state;
  for (const {device, userId, ids} of isRestored ? [] : notificationReads) {
    const user = users.find(({id}) => id === userId);
    await openSession(device, user);
    await sendReadMarkers(device, network);
    const unreadRows = await listRecords(
      await signInTestUser(user),
      '/notifications?isUnread=true&pageSize=200',
    );

    expect(unreadRows.filter(({id}) => ids.includes(id))).toEqual([]);
  }
};
