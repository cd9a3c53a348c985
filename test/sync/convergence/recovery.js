/** What follows the steps of a schedule, without any fault. */
import {countPendingFailures} from '@sync/queries/outbox';
import {openSession} from './deviceActions';
import {setUserActive} from './serverActions';

// After a restore, a record can wait for a replay from another device, which can wait for a third.
const MAX_RESEND_PASS_COUNT = 4;

/**
 * Returns the records and photos that are pending, or refused with a Retry button.
 * A restored server can lack an assignment, and so refuse its start, which is no record.
 */
export const listUnsentItems = device =>
  device.selectRows(
    `SELECT id, kind, state, error_code AS errorCode, user_id AS userId FROM device_outbox
     WHERE state != 'acknowledged' AND NOT is_refusal_final
       AND NOT (kind = 'assignmentStart' AND error_code IS 'not_found')
     UNION ALL
     SELECT key, 'upload', state, error_code, user_id FROM device_uploads WHERE state IN ('pending', 'refused')`,
  );

const synchroniseDevice = async (device, network) => {
  await device.getSessionManager().synchroniseDevice();
  await network.waitUntilIdle();
};

/** Ends every fault and runs each background task. No author signs in again: only the Admin, where nobody is left. */
export const reconnectDevices = async state => {
  const {admin, devices, network, hasEndedSession} = state;
  for (const device of devices) {
    device.setConditions();
    if (hasEndedSession || (await listUnsentItems(device)).length > 0) {
      await synchroniseDevice(device, network);
    }
    // A run can learn after its last pull that the reporter's session has ended too.
    if ((await countPendingFailures(device)) > 0) {
      await synchroniseDevice(device, network);
    }
    if (device.listSignedInUserIds().length === 0) {
      await openSession(device, admin);
      await network.waitUntilIdle();
    }
  }
};

/** Reactivates every user, and signs in those who have no session on the shared device. */
export const signInAllUsers = async state => {
  const [sharedDevice] = state.devices;
  for (const user of state.users) {
    if (!user.active) {
      await setUserActive(state, user, true);
    }
    if (!sharedDevice.listSignedInUserIds().includes(user.id)) {
      await openSession(sharedDevice, user);
      await state.network.waitUntilIdle();
    }
  }
};

const resendItems = async (device, {users, network, isRestored}) => {
  for (const user of users) {
    const listOwnItems = async () =>
      (await listUnsentItems(device)).filter(({userId}) => userId === user.id);
    if ((await listOwnItems()).length > 0) {
      await openSession(device, user);
      await network.waitUntilIdle();
    }
    // A restored server refuses a record that arrives before the one that it refers to.
    for (const {id} of isRestored ? await listOwnItems() : []) {
      if ((await device.getOutboxRow(id))?.state === 'refused') {
        await device.getSyncEngine().outbox.retryEntry(id);
        await network.waitUntilIdle();
      }
    }
  }
};

/** Signs in the author of each unsent item on its device. After a restore, they also retry refused records. */
export const resendAllItems = async state => {
  for (let passIndex = 0; passIndex < MAX_RESEND_PASS_COUNT; passIndex++) {
    for (const device of state.devices) {
      await resendItems(device, state);
    }
  }
};
