import {countAssets, listAssets} from '@sync/queries/assets';
import {buildAsset, buildSchedule} from '../fakes/assets';
import {buildFailure, startEngine, throwNetworkError} from './support';

const DUE_AT_MS = Date.parse(buildSchedule().nextDueAt);

let engine;

beforeEach(async () => {
  engine = await startEngine();
  engine.server.assets = [
    buildAsset({id: 'saw'}),
    buildAsset({
      id: 'harness',
      schedules: [buildSchedule({lastPassedAt: null})],
    }),
    buildAsset({id: 'hoist', status: 'out_of_service'}),
  ];
  await engine.pullChanges();
});

test.each([
  ['ready', 0, ['saw']],
  ['ready', 1, []],
  ['check_required', 0, ['harness']],
  ['check_required', 1, ['harness', 'saw']],
  ['blocked', 0, ['hoist']],
])(
  'the filter %s, %i ms after the due time, lists %j',
  async (readiness, elapsedMs, expectedIds) => {
    const assets = await listAssets(
      engine.database,
      {readiness, nowMs: DUE_AT_MS + elapsedMs},
      30,
    );

    expect(assets.map(({id}) => id)).toEqual(expectedIds);
  },
);

test('an unsent failure counts its asset as blocked', async () => {
  engine.server.handlersByUrl['/failure'] = throwNetworkError;

  await engine.submitEntries([buildFailure('failure')]);

  expect(await countAssets(engine.database, {readiness: 'blocked'})).toBe(2);
});
