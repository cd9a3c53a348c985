import {buildBorrowerEntry, findLikelyMatches} from '@domain/borrowers';
import {getRecord} from '@sync/queries/records';
import {buildEntry, startEngine, throwNetworkError} from '../sync/support';

const DETAILS = {name: 'Kofi Mensah', company: '', phone: ''};
const USERS = [
  {id: 'david', storedName: 'David O’Neill', phone: '07700 900123'},
  {id: 'sian', storedName: 'Siân Evans', phone: ''},
];

test.each([
  [{name: 'sian evans'}, ['sian']],
  [{name: 'Evans, S.'}, ['sian']],
  [{name: "Dave O'Neill"}, ['david']],
  [{name: '', phone: '+44 7700 900123'}, ['david']],
  [{name: 'Tom Evans'}, []],
  [{name: 'Da', phone: ''}, []],
])('the likely matches of %j are %j', (details, expectedIds) => {
  expect(findLikelyMatches(USERS, details).map(({id}) => id)).toEqual(
    expectedIds,
  );
});

describe('a borrower who was added without a connection', () => {
  const entry = buildBorrowerEntry(DETAILS);
  let engine;

  beforeEach(async () => {
    engine = await startEngine();
    engine.server.handlersByUrl['/borrowers'] = throwNetworkError;
    await engine.submitEntries([entry]);
  });

  test('is in the working set', async () => {
    expect(await getRecord(engine.database, 'user', entry.id)).toMatchObject({
      name: 'Kofi Mensah',
      canSignIn: false,
    });
  });

  test('is sent before a loan that the user is waiting for', async () => {
    delete engine.server.handlersByUrl['/borrowers'];

    await engine.submitEntries([buildEntry('loan', {dependencyId: entry.id})]);

    expect(engine.listPostedUrls().slice(-2)).toEqual(['/borrowers', '/loan']);
  });
});
