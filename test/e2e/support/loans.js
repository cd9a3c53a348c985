const {randomUUID} = require('node:crypto');
const {listRecords, uploadPhoto} = require('./api');
const {openLink, pressButton, takePhoto} = require('./app');

const DAY_MS = 24 * 60 * 60 * 1000;

/** Lends `asset` for one day through the API. */
const createLoan = async (issuer, {asset, borrower, photo, ...fields}) =>
  issuer.sendRequest('POST /loans', {
    clientId: randomUUID(),
    assetId: asset.id,
    borrowerUserId: borrower.id,
    outAt: new Date().toISOString(),
    dueAt: new Date(Date.now() + DAY_MS).toISOString(),
    outCondition: {
      score: 4,
      photoKeys: [await uploadPhoto(issuer, photo, 'evidence')],
    },
    outSignatureKey: await uploadPhoto(issuer, photo, 'signature'),
    signaturePointCount: 40,
    ...fields,
  });

/** Returns `loan` through the API. */
const returnLoan = async (signer, {loan, photo, score = 4}) =>
  signer.sendRequest(`POST /loans/${loan.id}/return`, {
    clientId: randomUUID(),
    returnedAt: new Date().toISOString(),
    returnCondition: {
      score,
      photoKeys: [await uploadPhoto(signer, photo, 'evidence')],
    },
    returnSignatureKey: await uploadPhoto(signer, photo, 'signature'),
    signaturePointCount: 40,
  });

/** Requests `asset` for one day through the API. */
const createLoanRequest = (borrower, asset) =>
  borrower.sendRequest('POST /loan-requests', {
    assetId: asset.id,
    dueAt: new Date(Date.now() + DAY_MS).toISOString(),
  });

const listLoanValues = async (user, field) =>
  (await listRecords(user, '/loans')).map(loan => loan[field]);

const drawSignature = async (page, pointCount = 40) => {
  const pad = page.getByRole('group', {name: 'Signature pad'});
  await pad.scrollIntoViewIfNeeded();
  const {x, y} = await pad.boundingBox();
  await page.mouse.move(x + 40, y + 125);
  await page.mouse.down();
  for (let index = 1; index < pointCount; index++) {
    const angle = index * 0.6;
    const loopHeight = 42 - 0.8 * index;
    await page.mouse.move(
      x + 40 + 4.5 * index + 18 * Math.sin(angle),
      y + 125 - loopHeight * (1 - Math.cos(angle)),
    );
  }
  await page.mouse.up();
};

const pressAssetAction = async (page, asset, label) => {
  await openLink(page, `kitproof://assets/${asset.id}`);
  await page.getByRole('heading', {name: asset.name}).waitFor();
  await pressButton(page, label);
};

const chooseBorrower = async (page, name) => {
  await page.getByRole('button', {name: /^Borrower:/}).click();
  await page.getByRole('radio', {name}).click();
  await page.getByRole('radio', {name}).waitFor({state: 'hidden'});
};

const addEquipment = async (page, name) => {
  await pressButton(page, 'Choose equipment');
  await page.getByRole('checkbox', {name}).click();
  await pressButton(page, 'Done');
};

const recordCondition = async (page, {name}, photo, conditionName = 'Good') => {
  const item = page.getByRole('group', {name, exact: true});
  await takePhoto(item, photo);
  await item.getByRole('radio', {name: conditionName}).click();
};

/** Continues from the condition step, signs, and presses `confirmLabel`. */
const signAndConfirm = async (page, confirmLabel) => {
  await pressButton(page, 'Continue');
  await drawSignature(page);
  await pressButton(page, confirmLabel);
};

/** Fills in a handover up to the end of its condition step. */
const prepareHandover = async (
  page,
  {asset, borrower, photo, conditionName},
) => {
  await pressAssetAction(page, asset, 'Lend');
  await chooseBorrower(page, borrower.name);
  await pressButton(page, 'Continue');
  await recordCondition(page, asset, photo, conditionName);
};

const lendAsset = async (page, handover) => {
  await prepareHandover(page, handover);
  await signAndConfirm(page, 'Confirm loan');
  await page.getByRole('heading', {name: 'Loan recorded'}).waitFor();
  await pressButton(page, 'Done');
};

/** Ends on the result screen. */
const returnAsset = async (page, {asset, photo, conditionName}) => {
  await pressAssetAction(page, asset, 'Return');
  await recordCondition(page, asset, photo, conditionName);
  await signAndConfirm(page, 'Confirm return');
  await page.getByRole('heading', {name: 'Return recorded'}).waitFor();
};

module.exports = {
  addEquipment,
  chooseBorrower,
  createLoan,
  createLoanRequest,
  drawSignature,
  lendAsset,
  listLoanValues,
  prepareHandover,
  pressAssetAction,
  recordCondition,
  returnAsset,
  returnLoan,
  signAndConfirm,
};
