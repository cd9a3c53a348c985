import fc from 'fast-check';
import {ENVIRONMENT} from '../../../dev/scripts/environment';
import {createPrivateServer} from '../../e2e/support/privateServer';
import {FAULT_NAMES} from './faultyNetwork';
import {
  expectDevicesToMatchServer,
  expectFailuresToBlock,
  expectRecordsStoredOnce,
} from './invariants';
import {createSimulation} from './simulation';
import {USER_ACTIONS} from './userActions';

jest.mock('@session/passwordHash');

const SCHEDULE_COUNT = Number(ENVIRONMENT.SYNC_SCHEDULE_COUNT ?? 12);
const SEED = Number(ENVIRONMENT.SYNC_SEED ?? 1);
// The comparison of working sets slows down as an organisation grows.
const SCHEDULES_PER_ORGANISATION = 15;
const STARTUP_TIMEOUT_MS = 240000;
const SCHEDULE_TIMEOUT_MS = 30000;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.constantFrom(
    ...Object.keys(USER_ACTIONS),
    'switchUser',
    'enterForeground',
  ),
  userIndex: fc.nat(2),
  assetIndexes: fc.constantFrom([0], [1], [0, 1]),
  isFailure: fc.boolean(),
  outage: fc.constantFrom(null, null, 'network', 'writes'),
  hasPull: fc.boolean(),
  faults: fc.array(fc.constantFrom(...FAULT_NAMES), {maxLength: 4}),
  clockSkewDays: fc.constantFrom(0, 0, -400, -0.1, 0.1, 400),
  operationsBeforeKill: fc.oneof(
    {weight: 2, arbitrary: fc.constant(null)},
    {weight: 1, arbitrary: fc.nat(16)},
  ),
});

let server;
let simulation;

beforeAll(async () => {
  server = await createPrivateServer({databaseSuffix: `_convergence_${SEED}`});
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
}, STARTUP_TIMEOUT_MS);

afterAll(async () => {
  simulation?.stopDevices();
  await server?.stopApi();
});

test(
  'three devices converge on the server, with each record stored once, whatever fails',
  async () => {
    let scheduleIndex = 0;

    const runSchedule = async steps => {
      if (scheduleIndex % SCHEDULES_PER_ORGANISATION === 0) {
        simulation?.stopDevices();
        simulation = await createSimulation(server.apiUrl);
      }
      scheduleIndex += 1;
      await simulation.startSchedule();
      for (const step of steps) {
        await simulation.runStep(step);
        await expectFailuresToBlock(simulation.state);
      }
      await simulation.finishSchedule();
      await expectRecordsStoredOnce(simulation.state);
      await expectDevicesToMatchServer(simulation.state);
    };

    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {minLength: 4, maxLength: 10}),
        runSchedule,
      ),
      // A failed schedule leaves its devices in a state that would mislead shrinking.
      {
        seed: SEED,
        numRuns: SCHEDULE_COUNT,
        endOnFailure: true,
        unbiased: true,
        includeErrorInReport: true,
      },
    );
  },
  SCHEDULE_COUNT * SCHEDULE_TIMEOUT_MS,
);
