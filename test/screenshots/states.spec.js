/** The states that are common to every screen that reads from the server. */
const {API_URL} = require('../e2e/support/api');
const {
  getButton,
  getText,
  openLink,
  setControls,
  signInUser,
} = require('../e2e/support/app');
const {captureScreen, test} = require('./support');

// No working set holds this id, so a detail screen requests it from the server.
const ABSENT_ID = '00000000-0000-4000-8000-000000000000';
const SESSION_PATH_PATTERN = /^\/(auth|me|media|sync)\b/;

/** A screen is reached from Checks by its `link`, then by pressing each of its `controls`. */
const listServerScreens = asset => [
  // Home has already sent this screen's request, so it is captured before that times out.
  {name: 'backups', link: 'backups'},
  {name: 'analytics', link: 'analytics'},
  {name: 'team-performance', link: 'team-performance'},
  {name: 'reports', link: 'reports'},
  {name: 'api-keys', link: 'api-keys'},
  {name: 'audit', link: 'audit'},
  {name: 'data-requests', link: 'data-requests'},
  {name: 'data-request', link: `data-requests/${ABSENT_ID}`},
  {name: 'assignment', link: `assignments/${ABSENT_ID}`},
  {name: 'check', link: `inspections/${ABSENT_ID}`},
  {name: 'issue', link: `issues/${ABSENT_ID}`},
  {name: 'loan', link: `loans/${ABSENT_ID}`},
  {name: 'loan-request', link: `loan-requests/${ABSENT_ID}`},
  {name: 'asset-checks', link: `assets/${asset.id}`, controls: ['Checks']},
  {name: 'asset-loans', link: `assets/${asset.id}`, controls: ['Loans']},
  {name: 'asset-issues', link: `assets/${asset.id}`, controls: ['Issues']},
  {name: 'asset-audit', link: `assets/${asset.id}`, controls: ['Audit trail']},
  {name: 'checks-review', controls: ['To review']},
  {name: 'checks-done', controls: ['Done']},
  {name: 'loan-requests', controls: ['Loans', 'Requests']},
  {name: 'loans-returned', controls: ['Loans', 'Returned']},
  {name: 'issues-resolved', controls: ['More', 'Issues', 'Resolved']},
  {
    name: 'past-shifts',
    link: 'shifts',
    controls: Array(4).fill('Previous week'),
  },
  {name: 'hr-sync', link: 'shifts', controls: ['More actions', 'HR sync']},
  {name: 'retention', controls: ['More', 'Settings', 'Record retention']},
];

const RESTRICTED_LINKS = [
  'analytics',
  'audit',
  'backups',
  'data-requests',
  'reports',
  'team-performance',
  `templates/${ABSENT_ID}`,
  `user-shifts/${ABSENT_ID}`,
];

const interceptReads = (page, handleRoute) =>
  page.route(
    ({port, pathname}) =>
      port === new URL(API_URL).port && !SESSION_PATH_PATTERN.test(pathname),
    handleRoute,
  );

const FAULT_INJECTORS_BY_STATE = {
  loading: page => interceptReads(page, () => {}),
  error: page =>
    interceptReads(page, route =>
      route.fulfill({status: 500, json: {code: 'server_error'}}),
    ),
  offline: page => setControls(page, {isAirplaneMode: true}),
};

const waitForState = (page, state) => {
  const indicator =
    state === 'loading'
      ? page.getByLabel('Loading…').or(page.getByText('Counting the records…'))
      : getButton(page, 'Retry');
  return indicator.filter({visible: true}).first().waitFor();
};

const openScreen = async (page, {link, controls = []}) => {
  // The link to a tab closes the previous screen.
  await openLink(page, 'kitproof://checks');
  await page.getByRole('tab', {name: 'Upcoming'}).waitFor();
  if (link) {
    await openLink(page, `kitproof://${link}`);
    await getButton(page, 'Back').waitFor();
  }
  for (const label of controls) {
    const name = new RegExp(`^${label}`);
    await page
      .getByRole('tab', {name})
      .or(page.getByRole('button', {name}))
      .first()
      .click();
  }
};

for (const [state, injectFault] of Object.entries(FAULT_INJECTORS_BY_STATE)) {
  test(`${state} states`, async ({page, admin, asset}) => {
    await signInUser(page, admin);
    await getText(page, 'Checks due').waitFor();
    await injectFault(page);
    // A restart empties the cache of server responses.
    await page.reload();
    await getText(page, 'Checks due').waitFor();

    for (const screen of listServerScreens(asset)) {
      await openScreen(page, screen);
      await waitForState(page, state);
      await captureScreen(page, `state-${state}-${screen.name}`, {
        hasPhotos: false,
      });
    }
  });
}

test('Home before the first pull', async ({page, staff}) => {
  const pendingPull = new Promise(resolve => page.route('**/sync*', resolve));
  await signInUser(page, staff);
  await captureScreen(page, 'state-loading-home', {hasPhotos: false});
  await (await pendingPull).abort();
  await waitForState(page, 'offline');
  await captureScreen(page, 'state-offline-home', {hasPhotos: false});
});

test('access denied and not found states', async ({page, staff}) => {
  await signInUser(page, staff);
  for (const link of RESTRICTED_LINKS) {
    await openScreen(page, {link});
    await getText(page, 'Access denied').waitFor();
    await captureScreen(page, `state-denied-${link.split('/')[0]}`, {
      hasPhotos: false,
    });
  }
  await openScreen(page, {link: `issues/${ABSENT_ID}`});
  await getText(page, 'Not found').waitFor();
  await captureScreen(page, 'state-not-found', {hasPhotos: false});
});
