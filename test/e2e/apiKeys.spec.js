const fs = require('node:fs');
const {openTile} = require('./support/accounts');
const {API_URL} = require('./support/api');
const {
  fillField,
  getText,
  openLink,
  pressButton,
  signInUser,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {shareFile} = require('./support/reports');

const requestRegister = key =>
  fetch(`${API_URL}/reports/assets/count`, {
    headers: {Authorization: `Api-Key ${key}`},
  });

test('a key that an Admin makes and shares reads the register', async ({
  page,
  admin,
}) => {
  await signInUser(page, admin);
  await openTile(page, 'Reports');
  await pressButton(page, /^API keys/);
  await pressButton(page, 'Make your first key');
  await fillField(page, 'Name', 'Power BI');
  await pressButton(page, 'Make key');

  const download = await shareFile(page, 'Copy or share key');

  const key = fs.readFileSync(await download.path(), 'utf8');
  expect((await requestRegister(key)).status).toBe(200);
});

test('a key that an Admin revokes is refused', async ({page, admin}) => {
  const {key} = await admin.sendRequest('POST /api-keys', {name: 'Power BI'});
  await signInUser(page, admin);
  await openLink(page, 'kitproof://api-keys');

  await pressButton(page, 'Revoke Power BI');
  await pressButton(page, 'Revoke key');

  await getText(page, 'Revoked on').waitFor();
  expect((await requestRegister(key)).status).toBe(401);
});
