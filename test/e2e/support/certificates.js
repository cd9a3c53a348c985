const {randomUUID} = require('node:crypto');
const moment = require('moment-timezone');
const {listRecords} = require('./api');
const {getButton, pressButton, pressRow, supplyFile} = require('./app');

const TYPE_NAME = 'Thorough examination (lifting people, accessories)';
const REPORT = Buffer.from(`%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R>>endobj
4 0 obj<</Length 50>>stream
60 620 470 40 re 60 540 400 9 re 60 480 300 9 re f
endstream endobj
trailer<</Root 1 0 R>>
%%EOF`);

const getDayStart = dayOffset =>
  moment.tz('Europe/London').startOf('day').add(dayOffset, 'days');

const getDate = dayOffset => getDayStart(dayOffset).format('YYYY-MM-DD');

const findTypeId = async user =>
  (await listRecords(user, '/certificate-types')).find(
    type => type.name === TYPE_NAME,
  ).id;

const requireCertificate = async (supervisor, asset) =>
  supervisor.sendRequest(`PATCH /categories/${asset.categoryId}`, {
    certificateRequirements: [
      {certificateTypeId: await findTypeId(supervisor)},
    ],
  });

const createCertificate = async (supervisor, asset, fields) =>
  supervisor.sendRequest('POST /certificates', {
    clientId: randomUUID(),
    assetId: asset.id,
    certificateTypeId: await findTypeId(supervisor),
    examinedOn: getDate(-100),
    expiresOn: getDate(80),
    examinerName: 'Ian Rhodes',
    ...fields,
  });

const attachPdf = (scope, buffer) =>
  supplyFile(getButton(scope, 'Choose a file'), buffer, {
    name: 'report.pdf',
    mimeType: 'application/pdf',
  });

const pickDate = async (page, label, date) => {
  await pressRow(page, label);
  await page.getByLabel('Date picker').getByLabel(label).fill(date);
  await pressButton(page, 'Confirm');
};

module.exports = {
  REPORT,
  TYPE_NAME,
  attachPdf,
  createCertificate,
  getDate,
  getDayStart,
  pickDate,
  requireCertificate,
};
