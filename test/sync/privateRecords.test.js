import {buildBorrowerEntry} from '@domain/borrowers';
import {getDraft, saveDraft} from '@sync/drafts';
import {subscribeToQuery} from '@sync/liveQuery';
import {buildMetadataStatement, getMetadata} from '@sync/metadata';
import {listUnsentEntries} from '@sync/outboxStore';
import {listFindings} from '@sync/queries/drafts';
import {getRecord} from '@sync/queries/records';
import {buildIssueDraft, ISSUE_KEY} from './draftExamples';
import {
  buildChange,
  buildLoanEntry,
  startSharedDevice,
  SUPERVISOR_SCOPE,
} from './sharedDeviceSupport';
import {advanceTime} from './support';

const LOAN = {id: 'loan', assetId: 'saw', borrowerUserId: 'sam'};

let device;
let engines;
let server;

beforeEach(async () => {
  device = await startSharedDevice();
  ({engines, server} = device);
  server.profilesById.contractor = {orgId: 'wharfe-hire', role: 'admin'};
  await device.signInUser('contractor');
});

/** Returns the users for whom `readValue(userId)` resolves to a value. */
const listReaderIds = async readValue => {
  const userIds = Object.keys(engines);
  const results = await Promise.allSettled(userIds.map(readValue));
  return userIds.filter((_userId, index) => results[index].value);
};

const listRecordReaderIds = (entity, id) =>
  listReaderIds(userId => device.getRecord(userId, entity, id));

test('an unsent loan is read by Supervisors and its borrower', async () => {
  const loan = buildLoanEntry('sam');

  await device.submitOffline('priya', loan);

  expect(await listRecordReaderIds('loan', loan.id)).toEqual(['priya', 'sam']);
});

test('an unsent outside borrower is read by Supervisors', async () => {
  const borrower = buildBorrowerEntry({name: 'Kofi Mensah'});

  await device.submitOffline('priya', borrower);

  expect(await listRecordReaderIds('user', borrower.id)).toEqual(['priya']);
});

test('an asset is read by the members of its organisation', async () => {
  expect(await listRecordReaderIds('asset', 'saw')).toEqual([
    'priya',
    'sam',
    'megan',
  ]);
});

test('an outbox entry is read by its author', async () => {
  await device.submitOffline('priya', buildLoanEntry('sam'));

  expect(
    await listReaderIds(
      async userId => (await listUnsentEntries(engines[userId].database))[0],
    ),
  ).toEqual(['priya']);
});

test('a draft is read by its author', async () => {
  await saveDraft(engines.sam.database, 'loan:new', {
    assetIds: [],
    conditionsById: {},
  });

  expect(
    await listReaderIds(id => getDraft(engines[id].database, 'loan:new')),
  ).toEqual(['sam']);
});

test('a metadata value is read by its user', async () => {
  await engines.sam.database.runStatement(...buildMetadataStatement('key', 1));

  expect(
    await listReaderIds(id => getMetadata(engines[id].database, 'key')),
  ).toEqual(['sam']);
});

test("a draft's finding is not read by another organisation", async () => {
  await saveDraft(engines.sam.database, ISSUE_KEY, buildIssueDraft('critical'));

  expect(await listFindings(engines.contractor.database)).toEqual([]);
});

test("a draft does not lift the block of another user's draft with the same key", async () => {
  await saveDraft(engines.sam.database, ISSUE_KEY, buildIssueDraft('critical'));

  await saveDraft(engines.megan.database, ISSUE_KEY, buildIssueDraft('low'));

  expect(await device.getRecord('megan', 'asset', 'saw')).toMatchObject({
    status: 'out_of_service',
  });
});

describe('a pulled loan', () => {
  beforeEach(async () => {
    server.changes = [SUPERVISOR_SCOPE, 'work:user:sam'].map(scope =>
      buildChange(scope, 'loan', LOAN),
    );
    await device.synchroniseDevice();
  });

  test('is read by Supervisors and its borrower', async () => {
    expect(await listRecordReaderIds('loan', 'loan')).toEqual(['priya', 'sam']);
  });

  test('leaves the live query of a Supervisor who pulls their demotion', async () => {
    const results = [];
    subscribeToQuery(
      engines.priya.database,
      database => getRecord(database, 'loan', 'loan'),
      {onResult: result => results.push(result)},
    );
    await advanceTime();
    server.profilesById.priya = {role: 'staff'};

    await engines.priya.pullAllPages();

    expect(results).toEqual([LOAN, null]);
  });

  test('is not read by a demoted Supervisor between their sign-in and their first pull', async () => {
    server.profilesById.priya = {role: 'staff'};

    await device.signInUser('priya');

    expect(await listRecordReaderIds('loan', 'loan')).toEqual(['sam']);
  });

  test('is not read by a Supervisor whose demotion a colleague has pulled', async () => {
    server.users = [{id: 'priya', role: 'staff', teamIds: []}];

    await engines.megan.pullAllPages();

    expect(await device.getRecord('priya', 'loan', LOAN.id)).toBeNull();
  });

  test('is not downloaded again for a promoted user', async () => {
    server.profilesById.megan = {role: 'supervisor'};

    await engines.megan.pullAllPages();

    expect(device.listRequests('/sync').at(-1).params.cursor).toContain(
      SUPERVISOR_SCOPE,
    );
  });
});

test("a team's assignment is not read by a user who has left the team", async () => {
  server.changes = [
    buildChange('work:team:crew', 'assignment', {id: 'weekly'}),
  ];
  await device.synchroniseDevice();
  server.profilesById.sam = {teamIds: []};

  await device.synchroniseDevice();

  expect(await listRecordReaderIds('assignment', 'weekly')).toEqual(['megan']);
});

describe('without a connection', () => {
  const listMediaReaderIds = key => {
    server.isOnline = false;
    return listReaderIds(id => engines[id].media.getMediaUri(key, 'full'));
  };

  const downloadMedia = ({isShared}) => {
    const {files} = device.platformServices;
    files.downloadFile = async ({path}) => {
      await files.writeText(path, 'content');
      return {status: 200, byteCount: 7};
    };
    server.alterResponse = response => ({
      ...response,
      data: {...response.data, isShared},
    });
    return engines.priya.media.getMediaUri('download', 'full');
  };

  test('a captured photo is read by the members of the organisation', async () => {
    const key = await engines.sam.media.storePhoto('file:///a.jpg', 'evidence');

    expect(await listMediaReaderIds(key)).toEqual(['priya', 'sam', 'megan']);
  });

  test('a captured signature is read by Supervisors and its author', async () => {
    const key = await engines.sam.media.storeSignature('cG5n');

    expect(await listMediaReaderIds(key)).toEqual(['priya', 'sam']);
  });

  test.each([
    [true, ['priya', 'sam', 'megan']],
    [false, ['priya']],
  ])(
    "a Supervisor's download with isShared %s is read by %j",
    async (isShared, expectedIds) => {
      await downloadMedia({isShared});

      expect(await listMediaReaderIds('download')).toEqual(expectedIds);
    },
  );

  test('a private download is not read after a demotion', async () => {
    await downloadMedia({isShared: false});
    server.profilesById.priya = {role: 'staff'};

    await engines.priya.pullAllPages();

    expect(await listMediaReaderIds('download')).toEqual([]);
  });
});
