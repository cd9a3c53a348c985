import {createInspectionDraft} from '@domain/inspectionDraft';
import {buildInspectionEntry} from '@domain/inspectionEntry';
import {buildIssueEntry, createIssueDraft} from '@domain/issueDraft';
import {buildLendEntries} from '@domain/lendDraft';
import {buildReturnEntry} from '@domain/returnDraft';
import {getInspectionContext} from '@screens/MainStack/Inspections/inspectionSetup';
import {listOpenLoans} from '@sync/queries/loans';
import {getRecord, listRecordsByIds} from '@sync/queries/records';
import {getCurrentTime} from '@utils/clock';

const LOAN_DURATION_MS = 8 * 60 * 60 * 1000;

const takePhotos = async ({media}) => [
  await media.storePhoto('file:///camera.jpg', 'evidence'),
];

const captureCondition = async (syncEngine, score) => ({
  score,
  aiScore: null,
  notes: '',
  photoKeys: await takePhotos(syncEngine),
});

const captureSignature = async ({media}) => ({
  key: await media.storeSignature('c2lnbmF0dXJl'),
  pointCount: 40,
});

const runInspection = async ({syncEngine, assets, checklist, isFailure}) => {
  const {database} = syncEngine;
  const asset = await getRecord(database, 'asset', assets[0].id);
  const site = await getRecord(database, 'site', asset?.siteId);
  if (!site) {
    return [];
  }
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
  const context = await getInspectionContext(database, {asset, site});
  return [buildInspectionEntry(draft, context)];
};

const reportIssue = async ({syncEngine, user, assets, isFailure}) => {
  const [{id, siteId}] = assets;
  const draft = {
    ...createIssueDraft(id),
    severity: isFailure ? 'critical' : 'low',
    description: 'Guard is cracked',
    photoKeys: await takePhotos(syncEngine),
  };
  return [buildIssueEntry(draft, {siteId, reportedBy: user.id})];
};

/** Lends, under one signature, each of `assets` that this device shows as available. */
const lendAssets = async ({syncEngine, user, assets, borrower}) => {
  const availableAssets = (
    await listRecordsByIds(
      syncEngine.database,
      'asset',
      assets.map(asset => asset.id),
    )
  ).filter(asset => asset.status === 'available');
  if (user.role === 'staff' || availableAssets.length === 0) {
    return [];
  }
  const items = await Promise.all(
    availableAssets.map(async asset => ({
      asset,
      condition: await captureCondition(syncEngine, 4),
    })),
  );
  const terms = {
    borrowerUserId: borrower.id,
    dueAt: new Date(getCurrentTime() + LOAN_DURATION_MS).toISOString(),
    issuedBy: user.id,
  };
  return buildLendEntries(items, terms, await captureSignature(syncEngine));
};

const returnAsset = async ({syncEngine, user, assets, isFailure}) => {
  const assetLoans = await listOpenLoans(syncEngine.database, {
    assetId: assets[0].id,
  });
  if (assetLoans.length === 0) {
    return [];
  }
  const condition = await captureCondition(syncEngine, isFailure ? 1 : 4);
  const signature = await captureSignature(syncEngine);
  return [
    buildReturnEntry(
      {...assetLoans[0], condition},
      {signature, signerId: user.id, assetLoans},
    ),
  ];
};

/** Each resolves to the entries that its screen would submit: none if the app would not offer the action. */
export const USER_ACTIONS = {
  runInspection,
  reportIssue,
  lendAssets,
  returnAsset,
};
