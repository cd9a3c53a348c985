import {planReminderAlerts} from '@sync/alerts/reminderPlan';
import {
  ASSET,
  createDatabase,
  HOUR_MS,
  storeRecords,
  USER,
} from '../assignments/support';

const DUE_AT = '2030-06-14T08:00:00Z';

const planLoanAlerts = async overrides => {
  const database = await createDatabase([]);
  await storeRecords(database, 'loan', [
    {
      id: 'loan',
      assetId: ASSET.id,
      siteId: ASSET.siteId,
      borrowerUserId: USER.id,
      issuedBy: 'priya',
      status: 'active',
      dueAt: DUE_AT,
      extensions: [],
      ...overrides,
    },
  ]);
  return planReminderAlerts(database, {
    user: USER,
    nowMs: Date.parse(DUE_AT) - HOUR_MS,
    shownKeys: new Set(),
  });
};

test.each([
  ['borrower', {}],
  ['issuer', {borrowerUserId: 'megan', issuedBy: USER.id}],
])('the %s is reminded when a loan is due', async (_role, overrides) => {
  expect(await planLoanAlerts(overrides)).toMatchObject([
    {title: 'Loan overdue: Circular saw', showAtMs: Date.parse(DUE_AT)},
  ]);
});

test.each([
  ['a colleague’s loan', {borrowerUserId: 'megan'}],
  ['a returned loan', {status: 'returned'}],
])('%s has no reminder', async (_name, overrides) => {
  expect(await planLoanAlerts(overrides)).toEqual([]);
});

test('the key of a loan reminder counts the extensions, as the server’s does', async () => {
  const [{keys}] = await planLoanAlerts({extensions: [{dueAt: DUE_AT}]});

  expect(keys).toEqual(['loan:overdue:1']);
});
