import {getRegisterPage} from '@sync/queries/assetRegister';
import {
  countAssets,
  countAssetsByReadiness,
  listAssets,
} from '@sync/queries/assets';
import {
  countDueAssignments,
  countOpenAssignments,
  listAssignments,
} from '@sync/queries/assignments';
import {listOpenLoans} from '@sync/queries/loans';
import {getRecord, listRecordsByEntity} from '@sync/queries/records';
import {openUserDatabase} from '../fakes/database';

const ASSIGNEE = {userId: 'sam', teamIds: ['crew']};

/** Returns the steps in which the query reads `device_records`. */
const listTableSteps = async runQuery => {
  const database = await openUserDatabase();
  const steps = [];
  const explainQuery = async (sql, parameters) => {
    steps.push(
      ...(await database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters)),
    );
    return [{entity: 'site', data: '{}'}];
  };
  await runQuery({selectRows: explainQuery, selectData: explainQuery});
  return steps
    .map(({detail}) => detail)
    .filter(detail => detail.includes('device_records'));
};

test.each([
  [
    'one record',
    database => getRecord(database, 'asset', 'saw'),
    ['(entity=? AND id=?)'],
  ],
  [
    'the lookups',
    database => listRecordsByEntity(database, ['site', 'user']),
    ['(entity=?)'],
  ],
  [
    'a sorted page of the register',
    database =>
      getRegisterPage(database, {sortKey: 'certificate', nowMs: 0}, 30),
    [
      'COVERING INDEX records_by_name',
      'COVERING INDEX records_by_name',
      '(entity=? AND id=?)',
    ],
  ],
  [
    'a page of assets',
    database => listAssets(database, {}, 30),
    ['records_by_name'],
  ],
  [
    'the count of a search',
    database => countAssets(database, {search: 'saw'}),
    ['COVERING INDEX records_by_name'],
  ],
  [
    "a user's assignments",
    database => listAssignments(database, {assignee: ASSIGNEE}),
    ['records_assignments'],
  ],
  [
    'the counts by readiness',
    database => countAssetsByReadiness(database, {siteId: 'leeds', nowMs: 0}),
    ['COVERING INDEX records_by_name'],
  ],
  [
    'the counts of due assignments',
    database => countDueAssignments(database, {siteId: 'leeds'}),
    [
      '(entity=?)',
      'COVERING INDEX records_assignments (entity=? AND due_at_ms<?)',
    ],
  ],
  [
    'the count of unassigned assignments',
    database => countOpenAssignments(database, {isUnassigned: true}),
    ['assignee_id=?', '(entity=?)', '(entity=?)', 'assignee_id=?'],
  ],
  [
    'the loans of an asset',
    database => listOpenLoans(database, {assetId: 'saw', search: 'sam'}),
    ['records_by_asset', '(entity=? AND id=?)', '(entity=? AND id=?)'],
  ],
])(
  "a user's query of %s uses its index",
  async (_name, runQuery, expectedTexts) => {
    expect(await listTableSteps(runQuery)).toEqual(
      expectedTexts.map(text => expect.stringContaining(text)),
    );
  },
);

test('every index of device_records has statistics', async () => {
  const database = await openUserDatabase();

  const indexes = await database.selectRows(
    "SELECT name FROM pragma_index_list('device_records') WHERE name NOT IN (SELECT idx FROM sqlite_stat1)",
  );

  expect(indexes).toEqual([]);
});
