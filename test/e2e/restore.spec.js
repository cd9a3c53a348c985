const {createApiClient, createAsset, registerAdmin} = require('./support/api');
const {
  getButton,
  getText,
  pressButton,
  signInUser,
  submitCredentials,
} = require('./support/app');
const {expect, test: baseTest} = require('./support/fixtures');
const {
  failItem,
  passAllItems,
  startInspection,
  submitInspection,
} = require('./support/inspection');
const {createPrivateServer} = require('./support/privateServer');

const test = baseTest.extend({
  /** Points the app in `page` at a private server. */
  server: async ({page}, provideFixture) => {
    const server = await createPrivateServer({databaseSuffix: '_restore'});
    await page.addInitScript(apiUrl => {
      new window.MutationObserver(() =>
        document.getElementById('root')?.setAttribute('data-api-url', apiUrl),
      ).observe(document, {childList: true, subtree: true});
    }, server.apiUrl);
    await provideFixture(server);
    await server.stopApi();
  },
});

/** Waits until the server has one inspection and its photo, and returns both. */
const waitForEvidence = async sendRequest => {
  let evidence;
  await expect(async () => {
    const {results} = await sendRequest('GET /inspections');
    expect(results).toHaveLength(1);
    const {id, answers} = await sendRequest(
      `GET /inspections/${results[0].id}`,
    );
    const {url} = await sendRequest(`GET /media/${answers[1].photoKeys[0]}`);
    const photo = Buffer.from(await (await fetch(url)).arrayBuffer());
    evidence = {id, answers, photo};
  }).toPass({timeout: 20000});
  return evidence;
};

// The tests reset the same database, so they must not run in parallel.
test.describe.configure({mode: 'default', timeout: 400000});

test('a phone replays the failed check that it sent after the restored backup', async ({
  page,
  server,
  photo,
}) => {
  const admin = await registerAdmin(server.apiUrl);
  const asset = await createAsset(admin, photo);
  await signInUser(page, admin);
  await server.createBackup();
  await startInspection(page, asset);
  await passAllItems(page);
  await failItem(page, 2, {note: 'Guard sticks open', photo});
  await submitInspection(page, 'Poor');
  const expectedEvidence = await waitForEvidence(admin.sendRequest);

  await server.restoreBackup();
  await getButton(page, 'Sign in').waitFor({timeout: 60000});
  await submitCredentials(page, admin);

  const {access} = await createApiClient(null, server.apiUrl)(
    'POST /auth/login',
    {email: admin.email, password: admin.password},
  );
  const sendRequest = createApiClient(access, server.apiUrl);
  expect(await waitForEvidence(sendRequest)).toEqual(expectedEvidence);
  expect(await sendRequest(`GET /assets/${asset.id}`)).toMatchObject({
    status: 'out_of_service',
  });
});

test('Home tells an Admin about a restore until they mark it as read', async ({
  page,
  server,
}) => {
  const admin = await registerAdmin(server.apiUrl);
  await server.createBackup();
  await server.restoreBackup();
  await signInUser(page, admin);
  await getText(page, 'may be missing').waitFor();

  await pressButton(page, 'Details');
  await pressButton(page, 'Mark as read');
  await pressButton(page, 'Back');

  await getButton(page, 'Add your first asset').waitFor();
  await expect(getText(page, 'may be missing')).toBeHidden();
});
