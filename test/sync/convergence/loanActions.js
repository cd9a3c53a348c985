import {buildBorrowerEntry} from '@domain/borrowers';
import {buildLendEntries} from '@domain/lendDraft';
import {buildNextLendDraft, buildReturnEntry} from '@domain/returnDraft';
import {listOpenLoans} from '@sync/queries/loans';
import {getCurrentTime} from '@utils/clock';

const LOAN_DURATION_MS = 8 * 60 * 60 * 1000;

export const takePhotos = async ({media}) => [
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

const submitHandover = async (context, items, borrowerUserId) => {
  const {syncEngine, user, submitEntries} = context;
  const terms = {
    borrowerUserId,
    dueAt: new Date(getCurrentTime() + LOAN_DURATION_MS).toISOString(),
    issuedBy: user.id,
  };
  await submitEntries(
    buildLendEntries(items, terms, await captureSignature(syncEngine)),
    {isRefusalFinal: true},
  );
};

/** Lends, under one signature, each of `assets` that this device shows as available. */
const lendAssets = async (context, borrowerUserId = context.borrower.id) => {
  const items = await Promise.all(
    context.assets
      .filter(asset => asset.status === 'available')
      .map(async asset => ({
        asset,
        condition: await captureCondition(context.syncEngine, 4),
      })),
  );
  if (items.length > 0) {
    await submitHandover(context, items, borrowerUserId);
  }
};

const lendToOutsideBorrower = async context => {
  const entry = buildBorrowerEntry({name: 'Dan Price', company: '', phone: ''});
  await context.submitEntries([entry]);
  await lendAssets(context, entry.id);
};

/** Returns an open loan that the user can read, preferably an unsent one, and resolves to it. */
const returnAsset = async context => {
  const {syncEngine, user, isFailure, isInSchedule, submitEntries} = context;
  const loans = (await listOpenLoans(syncEngine.database, {})).filter(
    isInSchedule,
  );
  const loan = loans.find(({isUnsent}) => isUnsent) ?? loans.at(-1);
  if (!loan) {
    return null;
  }
  const condition = await captureCondition(syncEngine, isFailure ? 1 : 4);
  const entry = buildReturnEntry(
    {...loan, condition},
    {
      signature: await captureSignature(syncEngine),
      signerId: user.id,
      assetLoans: loans.filter(({assetId}) => assetId === loan.assetId),
    },
  );
  await submitEntries([entry]);
  return {...loan, ...entry.body};
};

const passLoanOn = async context => {
  const loan = await returnAsset({...context, isFailure: false});
  if (loan && loan.asset.status !== 'out_of_service') {
    const {conditionsById} = buildNextLendDraft([loan]);
    const item = {asset: loan.asset, condition: conditionsById[loan.assetId]};
    await submitHandover(context, [item], context.borrower.id);
  }
};

export const LOAN_ACTIONS = {
  lendAssets,
  lendToOutsideBorrower,
  returnAsset,
  passLoanOn,
};
