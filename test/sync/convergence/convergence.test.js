import fc from 'fast-check';
import {ENVIRONMENT} from '../../../dev/scripts/environment';
import {expectDeviceInvariants} from './deviceInvariants';
import {expectNotificationReadsStored} from './notificationReads';
import {reconnectDevices, resendAllItems, signInAllUsers} from './recovery';
import {createRestorableServer} from './restorableServer';
import {SCHEDULE_ARBITRARY} from './schedules';
import {
  expectOutboxesToBeEmpty,
  expectRecordsStoredOnce,
  expectServerToBlockFailures,
  expectWorkingSetsToMatchServer,
} from './serverInvariants';
import {createSimulation} from './simulation';

// scrypt is slow, and waits for timers, which are fake here.
jest.mock('@session/passwordHash', () => ({
  createPasswordHash: async password => password,
  createPinHash: async pin => pin,
  matchesHash: async (secret, hash) => secret === hash,
}));

const SCHEDULE_COUNT = Number(ENVIRONMENT.SYNC_SCHEDULE_COUNT ?? 8);
const SEED = Number(ENVIRONMENT.SYNC_SEED ?? 1);
// The comparison of working sets slows down as an organisation grows.
const SCHEDULES_PER_ORGANISATION = 12;
const STARTUP_TIMEOUT_MS = 240000;
const SCHEDULE_TIMEOUT_MS = 30000;

const eventCountsByName = {};
let server;
let simulation;

const countEvent = (name, count = 1) => {
  eventCountsByName[name] = (eventCountsByName[name] ?? 0) + count;
};

const printEventCounts = () => {
  const lines = Object.keys(eventCountsByName)
    .sort()
    .map(name => `${String(eventCountsByName[name]).padStart(6)}  ${name}\n`);
  process.stdout.write(`Events with seed ${SEED}:\n${lines.join('')}`);
};

const runSchedule = async steps => {
  const scheduleIndex = eventCountsByName.schedule ?? 0;
  if (scheduleIndex % SCHEDULES_PER_ORGANISATION === 0) {
    simulation?.stopDevices();
    simulation = await createSimulation(server, countEvent);
  }
  countEvent('schedule');
  const {state} = simulation;

  await simulation.startSchedule();
  for (const step of steps) {
    await simulation.runStep(step);
    await expectDeviceInvariants(state, state.devices[step.deviceIndex ?? 0]);
  }

  await reconnectDevices(state);
  await expectServerToBlockFailures(state);
  for (const device of state.devices) {
    await expectDeviceInvariants(state, device);
  }

  await signInAllUsers(state);
  await resendAllItems(state);
  await expectOutboxesToBeEmpty(state);
  countEvent('fallback issue', await expectRecordsStoredOnce(state));
  await expectNotificationReadsStored(state);
  // A wrong row stays on its device, so one user's full pull in each schedule finds it.
  const user = state.users[scheduleIndex % state.users.length];
  await expectWorkingSetsToMatchServer(state, user);
};

beforeAll(async () => {
  server = await createRestorableServer(`_convergence_${SEED}`);
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
}, STARTUP_TIMEOUT_MS);

afterAll(async () => {
  printEventCounts();
  simulation?.stopDevices();
  await server?.stopApi();
});

test(
  'three devices converge on the server, with each record stored once, whatever fails',
  () =>
    fc.assert(fc.asyncProperty(SCHEDULE_ARBITRARY, runSchedule), {
      seed: SEED,
      numRuns: SCHEDULE_COUNT,
      // A failed schedule leaves its devices in a state that would mislead shrinking.
      endOnFailure: true,
      unbiased: true,
      includeErrorInReport: true,
    }),
  SCHEDULE_COUNT * SCHEDULE_TIMEOUT_MS,
);
