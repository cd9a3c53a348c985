import {verifyChain} from '@screens/MainStack/Audit/verifyChain';

const buildStep = nextAfterSequence => ({
  entryCount: 400,
  headSequence: 500,
  nextAfterSequence,
});

const buildOptions = (signal = new AbortController().signal) => ({
  verifyStep: jest
    .fn()
    .mockResolvedValueOnce(buildStep(200))
    .mockResolvedValueOnce(buildStep(400))
    .mockResolvedValueOnce(buildStep(null)),
  onProgress: jest.fn(),
  signal,
});

test('each step starts where the previous one ended', async () => {
  const options = buildOptions();

  await verifyChain(options);

  expect(
    options.verifyStep.mock.calls.map(([params]) => params.afterSequence),
  ).toEqual([0, 200, 400]);
});

test('progress excludes entries that retention removed', async () => {
  const options = buildOptions();

  await verifyChain(options);

  expect(options.onProgress.mock.calls).toEqual([[0.25], [0.75]]);
});

test('an aborted verification has no result', async () => {
  const controller = new AbortController();

  const result = await verifyChain({
    ...buildOptions(controller.signal),
    onProgress: () => controller.abort(),
  });

  expect(result).toBeNull();
});
