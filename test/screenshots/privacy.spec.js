const {openTile} = require('../e2e/support/accounts');
const {createMember} = require('../e2e/support/api');
const {
  getText,
  openLink,
  pressButton,
  pressRow,
  signInUser,
} = require('../e2e/support/app');
const {createLoan} = require('../e2e/support/loans');
const {chooseRetentionPeriod} = require('../e2e/support/privacy');
const {captureScreen, test} = require('./support');

const DAY_MS = 24 * 60 * 60 * 1000;

const recordRequest = (admin, user, ageDays, fields) =>
  admin.sendRequest('POST /data-requests', {
    userId: user.id,
    requestedAt: new Date(Date.now() - ageDays * DAY_MS),
    ...fields,
  });

test('personal data in Settings', async ({page, admin, staff}) => {
  await signInUser(page, staff);
  await openTile(page, 'Settings');
  await pressRow(page, 'Privacy notice');
  await captureScreen(page, 'privacy-notice');
  await pressButton(page, 'Back');
  await pressRow(page, 'Request account deletion');
  await captureScreen(page, 'privacy-deletion-form');
  await pressButton(page, 'Back');
  const {id} = await staff.sendRequest('POST /data-requests', {});
  await getText(page, 'Deletion requested').scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-settings');
  await pressRow(page, 'Deletion requested');
  await captureScreen(page, 'privacy-own-request');
  await admin.sendRequest(`POST /data-requests/${id}/decline`, {
    reason: 'You still work here and need the account for daily checks.',
  });
  await getText(page, 'Reason for declining').waitFor();
  await captureScreen(page, 'privacy-own-request-declined');
});

test('data requests', async ({
  page,
  admin,
  supervisor,
  staff,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  await openLink(page, 'kitproof://data-requests');
  await getText(page, 'No requests to answer').waitFor();
  await captureScreen(page, 'privacy-requests-empty');
  await getText(page, 'Record a request').click();
  await captureScreen(page, 'privacy-request-form');
  await pressButton(page, 'Back');

  const formerEmployee = await createMember(admin, {name: 'Colin Firbank'});
  await createLoan(supervisor, {asset, borrower: staff, photo});
  await recordRequest(admin, supervisor, 34, {kind: 'access'});
  await recordRequest(admin, formerEmployee, 25, {note: 'Asked by email.'});
  const blockedRequest = await recordRequest(admin, staff, 2);
  await getText(page, 'Sam Reed').waitFor();
  await captureScreen(page, 'privacy-requests');
  await pressRow(page, 'Colin Firbank');
  await captureScreen(page, 'privacy-request');
  for (const action of ['Erase', 'Decline']) {
    await pressButton(page, action);
    await captureScreen(page, `privacy-request-${action.toLowerCase()}`);
    await pressButton(page, 'Cancel');
  }
  await openLink(page, `kitproof://data-requests/${blockedRequest.id}`);
  await getText(page, 'must be returned').waitFor();
  await captureScreen(page, 'privacy-request-open-loan');
});

// No test organisation has records that are years old, so the counts are supplied as a response.
test('retention', async ({page, admin}) => {
  await signInUser(page, admin);
  await openTile(page, 'Settings');
  await pressRow(page, 'Record retention');
  await getText(page, 'No record from before').waitFor();
  await captureScreen(page, 'privacy-retention');
  await page.route('**/retention-preview*', route =>
    route.fulfill({
      json: {
        cutoffAt: new Date(Date.now() - 3 * 365 * DAY_MS),
        inspectionCount: 12480,
        issueCount: 214,
        loanCount: 1932,
        auditEntryCount: 88105,
      },
    }),
  );
  await chooseRetentionPeriod(page, '3 years');
  await getText(page, '12,480').waitFor();
  await captureScreen(page, 'privacy-retention-shorter');
  await pressButton(page, 'Save');
  await captureScreen(page, 'privacy-retention-confirm');
});
