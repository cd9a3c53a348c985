import {
  getProgress,
  verifyInSteps,
} from '@screens/MainStack/Audit/verifyInSteps';

const MISMATCH = {entity: 'issue', entityId: 'issue-1', reason: 'changed'};

const buildStep = (nextAfterSequence, mismatches = []) => ({
  entryCount: 400,
  headSequence: 500,
  nextAfterSequence,
  areRecordsValid: mismatches.length === 0,
  mismatches,
});

const buildOptions = steps => ({
  verifyStep: jest.fn(async () => steps.shift()),
  onResult: jest.fn(),
  signal: new AbortController().signal,
});

const listRequestedSequences = ({verifyStep}) =>
  verifyStep.mock.calls.map(([params]) => params.afterSequence);

test('each step starts where the previous one ended', async () => {
  const options = buildOptions([
    buildStep(200),
    buildStep(400),
    buildStep(null),
  ]);

  await verifyInSteps(options);

  expect(listRequestedSequences(options)).toEqual([0, 200, 400]);
});

test('a mismatch in an earlier step makes the final result invalid', async () => {
  const options = buildOptions([buildStep(200, [MISMATCH]), buildStep(null)]);

  await verifyInSteps(options);

  expect(options.onResult).toHaveBeenLastCalledWith(
    buildStep(null, [MISMATCH]),
  );
});

test('a record that two steps report is listed once', async () => {
  const options = buildOptions([
    buildStep(200, [MISMATCH]),
    buildStep(null, [{...MISMATCH}]),
  ]);

  await verifyInSteps(options);

  expect(options.onResult.mock.lastCall[0].mismatches).toHaveLength(1);
});

test('a resumed verification skips the completed steps', async () => {
  const options = buildOptions([buildStep(null)]);

  await verifyInSteps({...options, partialResult: buildStep(400)});

  expect(listRequestedSequences(options)).toEqual([400]);
});

test('an aborted verification requests no further step', async () => {
  const controller = new AbortController();
  const options = buildOptions([buildStep(200), buildStep(null)]);

  await verifyInSteps({
    ...options,
    signal: controller.signal,
    onResult: () => controller.abort(),
  });

  expect(listRequestedSequences(options)).toEqual([0]);
});

test('progress excludes entries that retention removed', () => {
  expect(getProgress(buildStep(200))).toBe(0.25);
});
