const {randomUUID} = require('node:crypto');
const {SITE} = require('./api');
const {fillField, pressButton} = require('./app');

const buildPassingAnswer = item => ({
  itemId: item.id,
  value: item.type === 'pass_fail' ? 'pass' : 'na',
  note: item.type === 'pass_fail' ? '' : 'Not fitted',
});

/** Records a passed check of `asset`, made now at its site. */
const createInspection = async (user, asset, fields) => {
  const template = await user.sendRequest(`GET /templates/${asset.templateId}`);
  const now = new Date().toISOString();
  return user.sendRequest('POST /inspections', {
    clientId: randomUUID(),
    assetId: asset.id,
    templateId: template.id,
    templateVersion: template.version,
    answers: template.items.map(buildPassingAnswer),
    lat: SITE.lat,
    lng: SITE.lng,
    accuracyM: 10,
    aiCondition: {score: 4},
    startedAt: now,
    submittedAt: now,
    ...fields,
  });
};

/** Presses a button and returns the file that it shares, which the preview downloads. */
const shareFile = async (page, buttonName) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return download;
};

const chooseCustomDates = async page => {
  await pressButton(page, /^Period:/);
  await page.getByRole('radio', {name: 'Choose dates'}).click();
};

const pickDate = async (page, label, date) => {
  await pressButton(page, new RegExp(`^${label}:`));
  await fillField(page, label, date);
  await pressButton(page, 'Confirm');
};

const comparePrintedHead = async (page, sequence, hash) => {
  await pressButton(page, 'Check a PDF');
  await fillField(page, 'Audit trail entry', String(sequence));
  await fillField(page, 'Fingerprint', hash);
  await pressButton(page, 'Compare');
};

module.exports = {
  chooseCustomDates,
  comparePrintedHead,
  createInspection,
  pickDate,
  shareFile,
};
