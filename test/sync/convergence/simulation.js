import {listRecordsByIds} from '@sync/queries/records';
import {DAY_MS} from '../support';
import {DEVICE_ACTIONS, openSession, tryOpenSession} from './deviceActions';
import {createFaultyNetwork} from './faultyNetwork';
import {isActionAllowed, RECORD_ACTIONS} from './recordActions';
import {signInAllUsers} from './recovery';
import {SERVER_ACTIONS} from './serverActions';
import {createSimulatedDevice} from './simulatedDevice';
import {
  createAssets,
  createServerLoan,
  createSimulatedOrganisation,
} from './simulatedOrganisation';

/**
 * @typedef {object} Submission
 * @property {import('@sync/outboxStore').NewOutboxEntry} entry
 * @property {object} device
 * @property {string} userId
 * @property {string} [shownState] the entry's state when its user stopped waiting
 * @property {boolean} [awaitsReplay] it was sent or reported before a restore
 */

/**
 * A new organisation with one shared device, on which every user has a PIN, and two personal devices.
 * `countEvent(name)` is called for each action that had an effect, and for each kind of record.
 */
export const createSimulation = async (server, countEvent) => {
  const network = createFaultyNetwork(server.apiUrl);
  const state = {
    ...(await createSimulatedOrganisation(server.apiUrl)),
    server,
    network,
    devices: await Promise.all(
      Array.from({length: 3}, () => createSimulatedDevice(network)),
    ),
    /** The ids of the server's records that no submission of the current schedule accounts for. */
    earlierRecordIds: new Set(),
  };
  const {devices, users} = state;

  const buildActionContext = async (device, step) => {
    const sessionManager = device.getSessionManager();
    const syncEngine = device.getSyncEngine();
    const user = device.getUser();
    const assetIds = step.assetIndexes.map(index => state.assets[index].id);
    const countRecord = kind => countEvent(`${step.action}: ${kind}`);

    const submitEntries = async (entries, options) => {
      const {responses} = await syncEngine.outbox.submitEntries(
        entries,
        options,
      );
      const submissions = entries.map(entry => ({
        entry,
        device,
        userId: user.id,
      }));
      state.submissions.push(...submissions);
      entries.forEach(({kind}) => countRecord(kind));
      (await responses).forEach((response, index) => {
        // A killed app shows the user nothing.
        if (device.getSessionManager() === sessionManager) {
          submissions[index].shownState = response.state;
        }
      });
    };

    return {
      state,
      device,
      countRecord,
      syncEngine,
      user,
      submitEntries,
      checklist: state.checklist,
      isFailure: step.isFailure,
      borrower: state.members[step.userIndex % state.members.length],
      assets: await listRecordsByIds(syncEngine.database, 'asset', assetIds),
      isInSchedule: ({assetId}) => state.assets.some(({id}) => id === assetId),
    };
  };

  const performRecordAction = async (device, step) => {
    const authors = users.filter(user => isActionAllowed(step.action, user));
    if (device.isShared() || !device.getUser()) {
      await tryOpenSession(device, authors[step.userIndex % authors.length]);
    }
    if (authors.some(({id}) => id === device.getUser()?.id)) {
      await RECORD_ACTIONS[step.action](await buildActionContext(device, step));
    }
  };

  const performDeviceAction = async (device, step) => {
    countEvent(`${step.action}: ${device.isShared() ? 'shared' : 'personal'}`);
    const user = users[step.userIndex % users.length];
    await DEVICE_ACTIONS[step.action](device, user);
  };

  const runDeviceStep = async step => {
    const device = devices[step.deviceIndex];
    jest.setSystemTime(jest.getRealSystemTime() + step.clockSkewDays * DAY_MS);
    device.setConditions(step);
    const operations = [];
    if (step.hasBackgroundRun) {
      countEvent('simultaneous background run');
      operations.push(device.getSessionManager().synchroniseDevice());
    }
    operations.push(
      step.action in RECORD_ACTIONS
        ? performRecordAction(device, step)
        : performDeviceAction(device, step),
    );
    // The operations of a killed app never resolve, so only a rejection can end the wait.
    await Promise.race([
      Promise.all(operations).then(network.waitUntilIdle),
      network.waitUntilIdle(),
    ]);
    if (step.operationsBeforeKill !== null) {
      countEvent('kill');
      device.killApp();
      await device.launchApp();
      await network.waitUntilIdle();
    }
  };

  for (const [index, device] of devices.entries()) {
    await device.launchApp();
    await openSession(device, users[index]);
  }
  await devices[0].getSessionManager().enableSharedMode();
  await openSession(devices[0], state.admin);
  await signInAllUsers(state);

  return {
    state,
    stopDevices: () => devices.forEach(device => device.killApp()),

    async startSchedule() {
      const assets = await createAssets(state);
      Object.assign(state, {
        assets,
        /** @type {Submission[]} */
        submissions: [],
        notificationReads: [],
        hasEndedSession: false,
        isRestored: false,
      });
      state.earlierRecordIds.add((await createServerLoan(state, assets[1])).id);
      // The shared device's other users start with outdated scopes.
      for (const device of devices) {
        await device.getSyncEngine().pullChanges();
      }
      await network.waitUntilIdle();
    },

    async runStep(step) {
      if (!(step.action in SERVER_ACTIONS)) {
        await runDeviceStep(step);
      } else if (await SERVER_ACTIONS[step.action](state, step)) {
        countEvent(step.action);
      }
    },
  };
};
