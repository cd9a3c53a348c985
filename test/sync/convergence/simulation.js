import {AppError} from '@utils/AppError';
import {createMember} from '../../e2e/support/api';
import {createOrganisation} from '../organisation';
import {DAY_MS} from '../support';
import {createFaultyNetwork} from './faultyNetwork';
import {createSimulatedDevice} from './simulatedDevice';
import {USER_ACTIONS} from './userActions';

/** A new organisation whose Admin, Supervisor and Staff user each start on their own device. */
export const createSimulation = async apiUrl => {
  const {admin, checklist, createAsset} = await createOrganisation(apiUrl);
  const supervisor = await createMember(admin, {role: 'supervisor'});
  const borrower = await createMember(admin, {role: 'staff'});
  const users = [admin, supervisor, borrower];
  const network = createFaultyNetwork({apiUrl, users});
  const devices = users.map(() => createSimulatedDevice(network));
  /** A submission is `{entry, device, userId, shownState}`. */
  const state = {admin, users, devices, assets: [], submissions: []};

  const submitRecords = async (device, {action, assetIndexes, isFailure}) => {
    const syncEngine = device.getSyncEngine();
    const user = device.getUser();
    const assets = assetIndexes.map(index => state.assets[index]);
    const entries = await USER_ACTIONS[action]({
      syncEngine,
      user,
      assets,
      checklist,
      borrower,
      isFailure,
    });
    const {responses} = await syncEngine.outbox.submitEntries(entries, {
      isRefusalFinal: action === 'lendAssets',
    });
    const submissions = entries.map(entry => ({
      entry,
      device,
      userId: user.id,
    }));
    state.submissions.push(...submissions);
    (await responses).forEach((response, index) => {
      // A killed app shows the user nothing.
      if (device.getUser() && device.getSyncEngine() === syncEngine) {
        submissions[index].shownState = response.state;
      }
    });
  };

  const switchUser = async (device, user) => {
    await device.getSessionManager().endSession();
    try {
      await device.getSessionManager().signInUser(user);
    } catch (error) {
      // After a network fault the device stays signed out.
      if (!(error instanceof AppError)) {
        throw error;
      }
    }
  };

  const performAction = async (device, step) => {
    if (step.action === 'switchUser' || !device.getUser()) {
      await switchUser(device, users[step.userIndex]);
    } else if (step.action === 'enterForeground') {
      device.emitForeground();
    } else {
      await submitRecords(device, step);
    }
  };

  /** Ends every fault, and lets each device send and pull. A signed-out author does not sign in again. */
  const synchroniseDevices = async () => {
    for (const [index, device] of devices.entries()) {
      device.setConditions();
      if (!device.getUser()) {
        await device.getSessionManager().signInUser(users[index]);
      }
      device.emitForeground();
    }
    await network.waitUntilIdle();
  };

  await Promise.all(devices.map(device => device.launchApp()));

  return {
    state,
    stopDevices: () => devices.forEach(device => device.killApp()),

    async startSchedule() {
      state.assets = [await createAsset(), await createAsset()];
      state.submissions = [];
      await synchroniseDevices();
    },

    async runStep(step) {
      const device = devices[step.deviceIndex];
      jest.setSystemTime(
        jest.getRealSystemTime() + step.clockSkewDays * DAY_MS,
      );
      device.setConditions(step);
      // The action of a killed app never resolves, so only its rejection can end the wait.
      await Promise.race([
        performAction(device, step).then(network.waitUntilIdle),
        network.waitUntilIdle(),
      ]);
      if (step.hasPull && device.getUser()) {
        device.getSyncEngine().pullChanges();
        await network.waitUntilIdle();
      }
      if (step.operationsBeforeKill !== null) {
        device.killApp();
        await device.launchApp();
        await network.waitUntilIdle();
      }
    },

    async finishSchedule() {
      await synchroniseDevices();
      // The first round sends, and the second pulls what the other devices sent.
      await synchroniseDevices();
    },
  };
};
