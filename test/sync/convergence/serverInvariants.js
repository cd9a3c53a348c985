/** What holds once the faults of a schedule have ended. */
import {v5 as deriveUuid} from 'uuid';
import {isBlockOverlay} from '@domain/overlays';
import {openSession} from './deviceActions';
import {listBlockedAssetIds} from './deviceInvariants';
import {listUnsentItems} from './recovery';
import {signInTestUser} from './serverActions';
import {listStoredRecords} from './storedRecords';

const isFailure = ({entry}) => entry.overlays?.some(isBlockOverlay);
const describeRecord = ({kind, id, authorId}) => `${kind} ${id} by ${authorId}`;

const describeSubmission = ({entry, userId}) =>
  describeRecord({
    kind: entry.kind,
    id: entry.body.returnSignatureKey ?? entry.id,
    authorId: userId,
  });

/** False for a loan if the user was told not to hand the asset over: at once, or in Sync after a restart. */
const createsRecord = async ({entry, device, shownState}) => {
  if (entry.kind !== 'loan') {
    return entry.kind !== 'assignmentStart';
  }
  return shownState
    ? shownState !== 'refused'
    : !(await device.getOutboxRow(entry.id)).is_refusal_final;
};

/** A fallback issue is queued by the app itself, or sent at once with an id derived from its failure's. */
const listFallbackIds = async ({devices, submissions}) => {
  const submittedIds = submissions.map(({entry}) => entry.id);
  const rows = await Promise.all(
    devices.map(device => device.selectRows('SELECT id FROM device_outbox')),
  );
  return [
    ...rows
      .flat()
      .map(({id}) => id)
      .filter(id => !submittedIds.includes(id)),
    ...submittedIds.map(id => deriveUuid(id, deriveUuid.URL)),
  ];
};

/** Holds before any author has signed in again. */
export const expectServerToBlockFailures = async ({admin, submissions}) => {
  for (const assetId of new Set(listBlockedAssetIds(submissions))) {
    expect(await admin.sendRequest(`GET /assets/${assetId}`)).toMatchObject({
      status: 'out_of_service',
    });
  }
};

export const expectOutboxesToBeEmpty = async ({devices}) => {
  expect(await Promise.all(devices.map(listUnsentItems))).toEqual([[], [], []]);
};

/** Resolves to the number of fallback issues. */
export const expectRecordsStoredOnce = async state => {
  const {admin, earlierRecordIds, hasEndedSession} = state;
  const creationFlags = await Promise.all(state.submissions.map(createsRecord));
  const submissions = state.submissions.filter(
    (_submission, index) => creationFlags[index],
  );
  const fallbackIds = await listFallbackIds(state);
  const newRecords = (await listStoredRecords(admin)).filter(
    ({id}) => !earlierRecordIds.has(id),
  );
  newRecords.forEach(({id}) => earlierRecordIds.add(id));

  const getOrigin = ({id, isBlocking}) => {
    if (fallbackIds.includes(id)) {
      return 'fallback';
    }
    const isSubmitted = submissions.some(({entry}) => entry.id === id);
    return isBlocking && !isSubmitted ? 'server' : 'user';
  };
  const listByOrigin = origin =>
    newRecords.filter(record => getOrigin(record) === origin);

  expect(listByOrigin('user').map(describeRecord).sort()).toEqual(
    submissions.map(describeSubmission).sort(),
  );
  // The server opens one issue for each failed inspection or return.
  expect(listByOrigin('server')).toHaveLength(
    submissions
      .filter(isFailure)
      .filter(({entry}) => ['inspection', 'loanReturn'].includes(entry.kind))
      .length,
  );
  if (!hasEndedSession) {
    expect(listByOrigin('fallback')).toEqual([]);
  }
  // The request rejects with 404 for a key whose file has not been uploaded.
  for (const key of submissions.flatMap(({entry}) => entry.mediaKeys ?? [])) {
    expect(await admin.sendRequest(`GET /media/${key}`)).toHaveProperty('url');
  }
  return listByOrigin('fallback').length;
};

/** Pulls without `byScope`, so that the expected rows do not depend on the division into scopes. */
const listServerWorkingSet = async user => {
  const {sendRequest} = await signInTestUser(user);
  const changes = [];
  let page = {cursor: '', hasMore: true};
  while (page.hasMore) {
    page = await sendRequest(`GET /sync?cursor=${page.cursor}`);
    changes.push(...page.changes);
  }
  return changes.map(({record, ...key}) => ({
    ...key,
    data: JSON.stringify(record),
  }));
};

/** A directory is shared, so the record of `user` lacks the fields that only they may read. */
const describeRows = (rows, user) =>
  rows
    .filter(({entity, id}) => entity !== 'user' || id !== user.id)
    .map(({entity, data}) => `${entity} ${data}`)
    .sort();

export const expectWorkingSetsToMatchServer = async (
  {devices, network},
  user,
) => {
  const expectedRows = await listServerWorkingSet(user);
  for (const device of devices) {
    if (device.listSignedInUserIds().includes(user.id)) {
      await openSession(device, user);
      const {database, pullChanges} = device.getSyncEngine();
      await pullChanges();
      await network.waitUntilIdle();
      const rows = await database.selectRows(
        'SELECT entity, id, data FROM records',
      );

      expect(describeRows(rows, user)).toEqual(
        describeRows(expectedRows, user),
      );
    }
  }
};
