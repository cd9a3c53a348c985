const {
  getText,
  openLink,
  pressButton,
  signInUser,
} = require('../e2e/support/app');
const {captureScreen, test} = require('./support');

const DAY_MS = 24 * 60 * 60 * 1000;

const getNightlyTime = dayOffset =>
  new Date(new Date().setUTCHours(2, 0, 0, 0) + dayOffset * DAY_MS);

const buildStatus = (state, runStatuses) => {
  const recentRuns = runStatuses.map((status, index) => ({
    id: String(index),
    status,
    startedAt: getNightlyTime(-index),
  }));
  return {
    state,
    recentRuns,
    restores: [],
    lastSuccessAt:
      recentRuns.find(run => run.status === 'succeeded')?.startedAt ?? null,
    nextBackupAt: getNightlyTime(1),
  };
};

// The state belongs to the whole server, so each one is supplied as a response.
test('backup states', async ({page, admin}) => {
  await signInUser(page, admin);
  await openLink(page, 'kitproof://backups');
  for (const [state, title, runStatuses] of [
    ['late', 'Backups are late', ['running', 'failed', 'succeeded']],
    ['current', /^Backed up$/, Array(7).fill('succeeded')],
    ['failed', 'The last backup failed', ['failed', 'succeeded']],
    ['ledger_late', 'Recent changes are not protected', ['succeeded']],
    ['media_damaged', 'Some photos are damaged', ['succeeded']],
    ['incomplete', 'Backup is incomplete', ['succeeded']],
    ['awaiting_first', 'No backup yet', ['queued']],
    ['not_configured', 'Backups are not set up', []],
  ]) {
    await page.route('**/backups/status', route =>
      route.fulfill({json: buildStatus(state, runStatuses)}),
    );
    await getText(page, title).waitFor();
    await captureScreen(page, `backups-${state.replace('_', '-')}`);
  }
  await pressButton(page, 'Back');
  await captureScreen(page, 'home-backup-warning');
});

test('restore notice', async ({page, admin}) => {
  const restore = {
    id: 'restore-1',
    backupStartedAt: getNightlyTime(-1),
    restoredAt: new Date(),
    lostBlockedAssetNames: ['Chain hoist (LI-014)', 'Harness (FA-022)'],
    isAcknowledged: false,
  };
  await page.route('**/backups/status', route =>
    route.fulfill({
      json: {...buildStatus('current', ['succeeded']), restores: [restore]},
    }),
  );
  await signInUser(page, admin);
  await getText(page, 'Restored from a backup').waitFor();
  await captureScreen(page, 'home-restore-notice');
  await pressButton(page, 'Details');
  await getText(page, 'Enter again').waitFor();
  await captureScreen(page, 'backups-restored');
});
