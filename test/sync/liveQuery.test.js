import {hasDraft, saveDraft} from '@sync/drafts';
import {subscribeToQuery} from '@sync/liveQuery';
import {listAssets} from '@sync/queries/assets';
import {listOpenLoans} from '@sync/queries/loans';
import {countUnreadNotifications} from '@sync/queries/notifications';
import {getOutboxSummary} from '@sync/queries/outbox';
import {getRecord} from '@sync/queries/records';
import {
  advanceTime,
  buildFailure,
  startEngine,
  throwNetworkError,
} from './support';

const getSaw = database => getRecord(database, 'asset', 'saw');

let engine;

beforeEach(async () => {
  engine = await startEngine();
});

/** Resolves to an array that receives each result. */
const collectResults = async runQuery => {
  const results = [];
  subscribeToQuery(engine.database, runQuery, {
    onResult: result => results.push(result),
  });
  await advanceTime();
  return results;
};

const pullBlockedSaw = async () => {
  engine.server.assets = [{id: 'saw', name: 'Saw', status: 'out_of_service'}];
  await engine.pullChanges();
  await advanceTime();
};

test.each([
  ['that asset', getSaw],
  ['the asset list', database => listAssets(database, {}, 30)],
  ['loans joined with assets', database => listOpenLoans(database, {})],
  ['no listed entity', database => database.selectRows('SELECT 1')],
])('a pulled asset re-runs a query of %s', async (_name, runQuery) => {
  const results = await collectResults(runQuery);

  await pullBlockedSaw();

  expect(results).toHaveLength(2);
});

test.each([
  ['another asset', database => getRecord(database, 'asset', 'drill')],
  ['another entity', countUnreadNotifications],
  ['another table', getOutboxSummary],
])('a pulled asset does not re-run a query of %s', async (_name, runQuery) => {
  const results = await collectResults(runQuery);

  await pullBlockedSaw();

  expect(results).toHaveLength(1);
});

test('an unsent failure updates the status of its asset', async () => {
  engine.server.handlersByUrl['/failure'] = throwNetworkError;
  const results = await collectResults(getSaw);

  await engine.submitEntries([buildFailure('failure')]);

  expect(results.at(-1).status).toBe('out_of_service');
});

test('an asset that a full pull removes becomes null', async () => {
  const results = await collectResults(getSaw);
  Object.assign(engine.server, {epoch: 'epoch-2', assets: [{id: 'drill'}]});

  await engine.pullChanges();
  await advanceTime();

  expect(results.at(-1)).toBeNull();
});

test('a saved draft re-runs a query of drafts', async () => {
  const results = await collectResults(database => hasDraft(database, 'draft'));

  await saveDraft(engine.database, 'draft', {});
  await advanceTime();

  expect(results).toEqual([false, true]);
});

test('a change during a run causes another run', async () => {
  const results = await collectResults(async database => {
    const {status} = await getSaw(database);
    await new Promise(resolve => setTimeout(resolve, 100));
    return status;
  });

  await pullBlockedSaw();
  await advanceTime(200);

  expect(results).toEqual(['available', 'out_of_service']);
});

test('a write that lists no entities is refused', async () => {
  await expect(
    engine.database.runStatement('DELETE FROM device_drafts', []),
  ).rejects.toThrow('does not list its entities');
});
