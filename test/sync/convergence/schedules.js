import fc from 'fast-check';
import {DEVICE_ACTIONS} from './deviceActions';
import {FAULT_NAMES} from './faultyNetwork';
import {RECORD_ACTIONS} from './recordActions';
import {ACCOUNT_ACTIONS} from './serverActions';

const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 9;

/** Generates a value of `arbitrary` with a probability of 1 in `period`, and otherwise null. */
const defineRareValue = (arbitrary, period) =>
  fc.oneof(
    {weight: period - 1, arbitrary: fc.constant(null)},
    {weight: 1, arbitrary},
  );

const defineActionName = (actions, weight) => ({
  weight,
  arbitrary: fc.constantFrom(...Object.keys(actions)),
});

const STEP_ARBITRARY = fc.record({
  action: fc.oneof(
    defineActionName(RECORD_ACTIONS, 12),
    defineActionName(DEVICE_ACTIONS, 4),
    defineActionName(ACCOUNT_ACTIONS, 3),
  ),
  // Device 0 is the shared one.
  deviceIndex: fc.constantFrom(0, 0, 0, 1, 2),
  userIndex: fc.nat(11),
  assetIndexes: fc.constantFrom([0], [1], [0, 1]),
  isFailure: fc.boolean(),
  outage: fc.constantFrom(null, null, 'network', 'network', 'writes'),
  hasBackgroundRun: fc.constantFrom(true, false, false, false),
  faults: fc.array(fc.constantFrom(...FAULT_NAMES), {maxLength: 4}),
  clockSkewDays: fc.constantFrom(0, 0, -400, -0.1, 0.1, 400),
  operationsBeforeKill: defineRareValue(fc.nat(24), 4),
});

const RESTORE_ARBITRARY = fc.record({
  backupIndex: fc.nat(2),
  restoreIndex: fc.integer({min: 3, max: 7}),
});

const insertRestore = (steps, {backupIndex, restoreIndex}) =>
  steps
    .toSpliced(restoreIndex, 0, {action: 'restoreServer'})
    .toSpliced(backupIndex, 0, {action: 'backUpServer'});

export const SCHEDULE_ARBITRARY = fc
  .tuple(
    fc.array(STEP_ARBITRARY, {
      minLength: MIN_STEP_COUNT,
      maxLength: MAX_STEP_COUNT,
    }),
    defineRareValue(RESTORE_ARBITRARY, 10),
  )
  .map(([steps, restore]) => (restore ? insertRestore(steps, restore) : steps));
