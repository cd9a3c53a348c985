import {buildReplay, getOutboxEntry, insertEntries} from '@sync/outboxStore';
import {createRecordDelivery} from '@sync/recordDelivery';
import {createRecordSender} from '@sync/recordSender';
import {DEFAULT_USER, openUserDatabase} from '../fakes/database';

const LOAN = {
  id: 'loan',
  kind: 'loan',
  assetId: 'saw',
  url: '/loans',
  body: {},
};
const RETURN = {...LOAN, id: 'return', url: '/loans/loan/return'};

test('a return that a restored server refused is sent again after its loan is replayed', async () => {
  const storedIds = new Set();
  const sendRequest = async ({data: {clientId}}) => {
    if (clientId === RETURN.id && !storedIds.has(LOAN.id)) {
      throw Object.assign(new Error(), {code: 'not_found', status: 404});
    }
    storedIds.add(clientId);
    return {id: clientId};
  };
  const database = await openUserDatabase();
  const delivery = createRecordDelivery({sendRequest});
  const sendRecords = createRecordSender({
    database,
    getAuthor: () => ({database, delivery}),
    onResponse: jest.fn(),
  });
  await insertEntries(database, [LOAN]);
  await sendRecords();
  storedIds.clear();
  await insertEntries(database, [RETURN]);
  await sendRecords();
  await database.runTransaction(
    async () =>
      (
        await buildReplay(database, {
          orgId: DEFAULT_USER.orgId,
          canSend: () => true,
        })
      ).statements,
  );

  await sendRecords();

  expect((await getOutboxEntry(database, RETURN.id)).state).toBe(
    'acknowledged',
  );
});
