import {getOutboxEntry} from '@sync/outboxStore';
import {isBlockOverlay} from '@domain/overlays';
import {getOutboxSummary} from '@sync/queries/outbox';
import {getRecord} from '@sync/queries/records';
import {listRecords} from '../../e2e/support/api';

const isFailure = ({entry}) => entry.overlays.some(isBlockOverlay);

/** The API shows no id for the return that closed a loan, so its signature identifies it. */
const describeSubmission = ({entry, userId}) =>
  `${entry.kind} ${entry.body.returnSignatureKey ?? entry.id} by ${userId}`;

const describeLoan = loan => [
  `loan ${loan.id} by ${loan.issuedBy}`,
  ...(loan.returnedAt
    ? [`loanReturn ${loan.returnSignatureKey} by ${loan.returnSignerId}`]
    : []),
  ...loan.duplicateReturns.map(
    ({signatureKey, signerId}) => `loanReturn ${signatureKey} by ${signerId}`,
  ),
];

const listAssetRecords = async ({admin, assets}, path) =>
  (
    await Promise.all(
      assets.map(({id}) => listRecords(admin, `${path}?assetId=${id}`)),
    )
  ).flat();

/** True if the user was told not to hand the asset over: at once, or in Sync after a restart. */
const isFinallyRefusedLoan = async ({entry, device, userId, shownState}) => {
  if (entry.kind !== 'loan') {
    return false;
  }
  if (shownState) {
    return shownState === 'refused';
  }
  const database = await device.openDatabaseCopy(userId);
  return (await getOutboxEntry(database, entry.id)).isRefusalFinal;
};

const indexRecords = changes =>
  Object.fromEntries(
    changes.map(({entity, id, record}) => [`${entity} ${id}`, record]),
  );

const getServerWorkingSet = async user => {
  const changes = [];
  let page = {cursor: '', hasMore: true};
  while (page.hasMore) {
    page = await user.sendRequest(`GET /sync?cursor=${page.cursor}`);
    changes.push(...page.changes);
  }
  return indexRecords(changes);
};

const getLocalWorkingSet = async database => {
  const rows = await database.selectRows(
    'SELECT entity, id, data FROM records',
  );
  return indexRecords(
    rows.map(row => ({...row, record: JSON.parse(row.data)})),
  );
};

/** No schedule resolves an issue, so a failure blocks for good for its author, and while unsent for others. */
export const expectFailuresToBlock = async ({submissions}) => {
  for (const {entry, device, userId} of submissions.filter(isFailure)) {
    const user = device.getUser();
    if (user && (user.id === userId || !device.hasAcknowledgement(entry.id))) {
      const asset = await getRecord(
        device.getSyncEngine().database,
        'asset',
        entry.assetId,
      );
      // A user whose first pull failed does not see the asset at all.
      expect(asset?.status ?? 'out_of_service').toBe('out_of_service');
    }
  }
};

export const expectRecordsStoredOnce = async state => {
  const refusalFlags = await Promise.all(
    state.submissions.map(isFinallyRefusedLoan),
  );
  const expectedSubmissions = state.submissions.filter(
    (_submission, index) => !refusalFlags[index],
  );
  const inspections = await listAssetRecords(state, '/inspections');
  const loans = await listAssetRecords(state, '/loans');
  const issues = await listAssetRecords(state, '/issues');
  // The server opens the other issues, one for each failed check or return.
  const reportedIssues = issues.filter(
    ({id, isBlocking}) =>
      !isBlocking || state.submissions.some(({entry}) => entry.id === id),
  );

  expect(
    [
      ...inspections.map(({id, userId}) => `inspection ${id} by ${userId}`),
      ...reportedIssues.map(
        ({id, reportedBy}) => `issue ${id} by ${reportedBy}`,
      ),
      ...loans.flatMap(describeLoan),
    ].sort(),
  ).toEqual(expectedSubmissions.map(describeSubmission).sort());
  expect(issues.filter(issue => issue.isBlocking)).toHaveLength(
    expectedSubmissions.filter(isFailure).length,
  );
  // The request rejects with 404 for a key whose file has not been uploaded.
  for (const key of expectedSubmissions.flatMap(({entry}) => entry.mediaKeys)) {
    expect(await state.admin.sendRequest(`GET /media/${key}`)).toHaveProperty(
      'url',
    );
  }
};

export const expectDevicesToMatchServer = async ({devices, users}) => {
  for (const device of devices) {
    const {database} = device.getSyncEngine();
    const user = users.find(({id}) => id === device.getUser().id);

    expect((await getOutboxSummary(database)).pendingCountsByKind).toEqual({});
    expect(await getLocalWorkingSet(database)).toEqual({
      ...(await getServerWorkingSet(user)),
      // A directory is shared, so it lacks the fields that only the user may read.
      [`user ${user.id}`]: expect.objectContaining({id: user.id}),
    });
  }
};
