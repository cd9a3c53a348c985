const {API_URL} = require('./support/api');
const {fillField, getText, pressButton, signInUser} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {openShiftMenuItem} = require('./support/imports');

// The server refuses this address before it opens a connection.
const LOOPBACK_URL = API_URL.replace('http:', 'https:');

const submitConnectionForm = async (page, admin) => {
  await signInUser(page, admin);
  await openShiftMenuItem(page, 'HR sync');
  await pressButton(page, 'Connect HR system');
  await fillField(page, 'Web address', LOOPBACK_URL);
  await fillField(page, 'API key', 'test-key');
  await fillField(page, 'API secret', 'test-secret');
  await pressButton(page, 'Connect and sync');
};

test('a connection that fails its test is explained and not stored', async ({
  page,
  admin,
}) => {
  await submitConnectionForm(page, admin);

  await expect(
    getText(page, 'That address is on a private network.'),
  ).toBeVisible();
  expect(await admin.sendRequest('GET /hr-connection')).toEqual({
    connection: null,
  });
});

test('a connection that passes its test is stored and a sync starts', async ({
  page,
  admin,
}) => {
  await page.route('**/hr-connection/test', route =>
    route.fulfill({json: {failureCode: null, shiftCount: 3}}),
  );

  await submitConnectionForm(page, admin);

  await expect(getText(page, 'Sync every hour')).toBeVisible();
  const {connection} = await admin.sendRequest('GET /hr-connection');
  expect(connection).toMatchObject({
    source: 'frappe',
    host: '127.0.0.1',
    lastSyncAt: expect.any(String),
  });
});
