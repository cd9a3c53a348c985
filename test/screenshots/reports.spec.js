const {randomUUID} = require('node:crypto');
const {
  fillField,
  getButton,
  getText,
  openLink,
  openTab,
  pressButton,
  signInUser,
} = require('../e2e/support/app');
const {
  chooseCustomDates,
  comparePrintedHead,
  pickDate,
} = require('../e2e/support/reports');
const {
  captureScreen,
  openDemoAsset,
  signInDemoUser,
  test,
} = require('./support');

test('reports', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openLink(page, 'kitproof://reports');
  await getText(page, /\d checks to export/).waitFor();
  await captureScreen(page, 'reports');

  await page.getByRole('radio', {name: 'Asset register'}).click();
  await getText(page, /\d assets to export/).waitFor();
  await captureScreen(page, 'reports-register');

  await page.getByRole('radio', {name: 'Inspections'}).click();
  await chooseCustomDates(page);
  await pickDate(page, 'To', '2020-01-31');
  await getText(page, 'No checks to export').waitFor();
  await captureScreen(page, 'reports-empty');

  await page.route('**/reports/loans/count*', route =>
    route.fulfill({json: {rowCount: 12480, maxPdfRowCount: 5000}}),
  );
  await page.getByRole('radio', {name: 'Loans'}).click();
  await getText(page, 'A PDF holds up to').waitFor();
  await captureScreen(page, 'reports-over-pdf-limit');

  // The request is never answered, so the screen stays in its progress state.
  await page.route('**/reports/loans.csv*', () => {});
  await pressButton(page, 'Export CSV');
  await captureScreen(page, 'reports-exporting');
});

test('API keys', async ({page, admin}) => {
  await signInUser(page, admin);
  await openLink(page, 'kitproof://reports');
  await getButton(page, /^API keys/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reports-admin');

  await pressButton(page, /^API keys/);
  await getText(page, 'No API keys yet').waitFor();
  await captureScreen(page, 'api-keys-empty');

  await pressButton(page, 'Make your first key');
  await fillField(page, 'Name', 'Power BI safety dashboard');
  await captureScreen(page, 'api-key-form');

  const oldKey = await admin.sendRequest('POST /api-keys', {
    name: 'Insurance renewal workbook',
  });
  await admin.sendRequest(`POST /api-keys/${oldKey.id}/revoke`);
  await pressButton(page, 'Make key');
  await getText(page, 'only once').waitFor();
  await captureScreen(page, 'api-key-issued');

  await pressButton(page, 'I have saved the key');
  await getButton(page, /^Revoke Power BI/).waitFor();
  await captureScreen(page, 'api-keys');

  await pressButton(page, /^Revoke Power BI/);
  await captureScreen(page, 'api-key-revoke');
});

test('audit trail with effects and many changes', async ({
  page,
  admin,
  asset,
}) => {
  await admin.sendRequest(`PATCH /assets/${asset.id}`, {
    serial: 'SN-20417',
    make: 'Hilti',
    model: 'SC 70W',
    location: 'Cage 2',
  });
  await admin.sendRequest(`POST /assets/${asset.id}/archive`, {});
  await signInUser(page, admin);
  await openLink(page, 'kitproof://audit');
  await getText(page, 'and 1 more change').scrollIntoViewIfNeeded();
  await captureScreen(page, 'audit-effects');
});

test('audit trail', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openLink(page, 'kitproof://audit');
  const checkEntry = getButton(page, /submitted a check/).first();
  await getButton(page, /\d\d:\d\d$/)
    .first()
    .waitFor();
  await captureScreen(page, 'audit');

  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', {name: /^Checks/}).click();
  await captureScreen(page, 'audit-filters');
  await pressButton(page, 'Show results');
  await pressButton(page, 'Verify');
  await getText(page, 'The audit trail is intact').waitFor();
  await captureScreen(page, 'audit-verified');

  await comparePrintedHead(page, 12, 'abc');
  await captureScreen(page, 'audit-printed-head');
  await pressButton(page, 'Cancel');
  await comparePrintedHead(page, 12, '0'.repeat(16));
  await getText(page, 'does not match').waitFor();
  await captureScreen(page, 'audit-printed-head-differs');

  await checkEntry.click();
  await captureScreen(page, 'audit-entry');
});

test('an altered audit trail', async ({page, admin}) => {
  const firstStep = {
    entryCount: 125000,
    headSequence: 125000,
    nextAfterSequence: 50000,
    isCheckpointValid: true,
    mismatches: [],
  };
  const lastStepRoute = new Promise(resolve =>
    page.route('**/verify?afterSequence=50000*', resolve),
  );
  await page.route('**/verify?afterSequence=0*', route =>
    route.fulfill({json: firstStep}),
  );
  await signInUser(page, admin);
  await openLink(page, 'kitproof://audit');
  await pressButton(page, /^Period:/);
  await page.getByRole('radio', {name: 'Last month'}).click();
  await captureScreen(page, 'audit-empty');

  await pressButton(page, 'Verify');
  await getText(page, '40%').waitFor();
  await captureScreen(page, 'audit-verifying', {hasPhotos: false});

  await (
    await lastStepRoute
  ).fulfill({
    json: {
      ...firstStep,
      nextAfterSequence: null,
      isChainValid: false,
      firstInvalidSequence: 61204,
    },
  });
  await getText(page, 'has been altered').waitFor();
  await captureScreen(page, 'audit-altered');
});

test('records that do not match the audit trail', async ({
  page,
  admin,
  asset,
}) => {
  const mismatches = [
    ['inspection', 'changed'],
    ['loan', 'deleted'],
    ['media', 'file_changed'],
    ['issue', 'inserted'],
    ['media', 'file_missing'],
    ['annotation', 'changed'],
  ].map(([entity, reason]) => ({
    entity,
    reason,
    entityId: randomUUID(),
    assetId: asset.id,
    recordedAt: reason === 'inserted' ? null : asset.createdAt,
  }));
  const validResult = await admin.sendRequest('GET /audit-entries/verify');
  const stubResult = overrides =>
    page.route('**/verify?*', route =>
      route.fulfill({json: {...validResult, ...overrides}}),
    );
  await signInUser(page, admin);
  await openLink(page, 'kitproof://audit');

  await page.route('**/verify?*', route =>
    route.fulfill({status: 503, json: {code: 'service_unavailable'}}),
  );
  await pressButton(page, 'Verify');
  await getText(page, 'did not finish').waitFor();
  await captureScreen(page, 'audit-interrupted');

  await stubResult({mismatches});
  await pressButton(page, 'Resume');
  await getText(page, '6 records do not match').waitFor();
  await captureScreen(page, 'audit-mismatches');

  await stubResult({
    isChainValid: false,
    storedHeadStatus: 'after_head',
    firstInvalidSequence: 31,
  });
  await pressButton(page, 'Verify');
  await getText(page, 'cut short').waitFor();
  await captureScreen(page, 'audit-shortened');

  await stubResult({storedHeadStatus: 'unavailable'});
  await pressButton(page, 'Verify');
  await getText(page, 'except against your backups').waitFor();
  await captureScreen(page, 'audit-heads-unavailable');
});

test('asset evidence', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openDemoAsset(page, 'PT-008');
  await openTab(page, 'Audit trail');
  await pressButton(page, 'Evidence pack for other dates');
  await chooseCustomDates(page);
  await captureScreen(page, 'evidence-pack-period');
  await pressButton(page, 'Cancel');

  await getButton(page, /\(PT-008\)/)
    .first()
    .waitFor();
  await captureScreen(page, 'audit-asset-tab');
});
