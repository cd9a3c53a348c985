import {randomUUID} from 'node:crypto';
import {buildReleaseEntry, buildStartEntry} from '@domain/assignmentEntries';
import {createInspectionDraft} from '@domain/inspectionDraft';
import {buildInspectionEntry} from '@domain/inspectionEntry';
import {buildIssueEntry, createIssueDraft} from '@domain/issueDraft';
import {buildMissingReportEntry} from '@domain/missingReport';
import {buildStocktakeEntry, createStocktakeDraft} from '@domain/stocktakes';
import {buildTransferEntry} from '@domain/transfers';
import {getInspectionContext} from '@screens/MainStack/Inspections/inspectionSetup';
import {listAssignments} from '@sync/queries/assignments';
import {getRecord, listRecords} from '@sync/queries/records';
import {getCurrentTimestamp} from '@utils/clock';
import {LOAN_ACTIONS, takePhotos} from './loanActions';
import {readNotifications} from './notificationReads';

const listIds = records => records.map(({id}) => id);

const runInspection = async context => {
  const {syncEngine, assets, checklist, isFailure, submitEntries} = context;
  const {database} = syncEngine;
  const [asset] = assets;
  const site = await getRecord(database, 'site', asset.siteId);
  const answer = isFailure
    ? {
        value: 'fail',
        note: 'Sticks open',
        photoKeys: await takePhotos(syncEngine),
      }
    : {value: 'pass'};
  const draft = {
    ...createInspectionDraft({asset, checklist}),
    locationReason: 'No GPS signal',
    answersByItemId: {[checklist.items[0].id]: answer},
    condition: {score: 4, aiScore: null, notes: '', photoKeys: []},
  };
  await submitEntries([
    buildInspectionEntry(
      draft,
      await getInspectionContext(database, {asset, site}),
    ),
  ]);
};

const reportIssue = async context => {
  const {syncEngine, user, assets, isFailure, submitEntries} = context;
  const [{id, siteId}] = assets;
  const draft = {
    ...createIssueDraft(id),
    severity: isFailure ? 'critical' : 'low',
    description: 'Guard is cracked',
    photoKeys: await takePhotos(syncEngine),
  };
  await submitEntries([buildIssueEntry(draft, {siteId, reportedBy: user.id})]);
};

const reportMissing = ({assets, submitEntries}) =>
  submitEntries([buildMissingReportEntry({assetIds: listIds(assets)})]);

const transferAssets = async ({syncEngine, assets, submitEntries}) => {
  const sites = await listRecords(syncEngine.database, 'site');
  const site = sites.find(({id}) => id !== assets[0].siteId);
  await submitEntries([
    buildTransferEntry({assetIds: listIds(assets), siteId: site.id}),
  ]);
};

const submitStocktake = ({assets, submitEntries}) =>
  submitEntries([
    buildStocktakeEntry({
      ...createStocktakeDraft({siteId: assets[0].siteId, location: ''}),
      assetIds: listIds(assets),
    }),
  ]);

const addAnnotation = async ({syncEngine, isInSchedule, submitEntries}) => {
  const listSubjects = async entity =>
    (await listRecords(syncEngine.database, entity))
      .filter(isInSchedule)
      .map(record => ({...record, fieldName: `${entity}Id`}));
  const subjects = [
    ...(await listSubjects('issue')),
    ...(await listSubjects('loan')),
  ];
  const subject = subjects.find(({isUnsent}) => isUnsent) ?? subjects[0];
  if (subject) {
    await submitEntries([
      {
        id: randomUUID(),
        kind: 'annotation',
        url: '/annotations',
        assetId: subject.assetId,
        dependencyId: subject.id,
        body: {
          [subject.fieldName]: subject.id,
          text: 'Seen by the fitter',
          writtenAt: getCurrentTimestamp(),
        },
      },
    ]);
  }
};

/** Starts the asset's assignment, or releases it if the user has started it. */
const toggleAssignment = async context => {
  const {syncEngine, user, assets, checklist, submitEntries} = context;
  const [assignment] = await listAssignments(syncEngine.database, {
    assetId: assets[0].id,
  });
  if (assignment?.startedBy === user.id) {
    await submitEntries([buildReleaseEntry(assignment)]);
  } else if (assignment) {
    const pin = {templateVersion: checklist.version, userId: user.id};
    await submitEntries([buildStartEntry(assignment, pin)]);
  }
};

/** Each submits what its screen would: nothing if the app would not offer the action. */
export const RECORD_ACTIONS = {
  ...LOAN_ACTIONS,
  runInspection,
  reportIssue,
  reportMissing,
  transferAssets,
  submitStocktake,
  addAnnotation,
  toggleAssignment,
  readNotifications,
};

const SUPERVISOR_ACTION_NAMES = [
  'lendAssets',
  'lendToOutsideBorrower',
  'passLoanOn',
  'transferAssets',
];

export const isActionAllowed = (actionName, {role}) =>
  role !== 'staff' || !SUPERVISOR_ACTION_NAMES.includes(actionName);
