import {
  launchPhoneApp,
  mountScreens,
  openRoute,
  restartProcess,
  waitUntilSettled,
} from './support/phoneApp';
import {act, screen} from '@testing-library/react-native';
import {AppState, NativeModules} from 'react-native';
import {ROUTES} from '@constants/routeNames';
import {buildBlockOverlay} from '@domain/overlays';
import {SAMPLE_ID} from '../fakes/sampleApi';
import {handleNativeRequest} from './support/nativeNetworking';

const FAILURE = {
  id: 'failure',
  kind: 'issue',
  assetId: SAMPLE_ID,
  url: '/issues',
  body: {},
  overlays: [buildBlockOverlay(SAMPLE_ID, {reason: 'Brakes failed'})],
};

let isServerReachable;
let sessionManager;

const listRequestedPaths = () =>
  handleNativeRequest.mock.calls.map(([{url}]) => new URL(url).pathname);

const listScheduledTitles = async () =>
  (await NativeModules.NotifeeApiModule.getTriggerNotifications()).map(
    ({notification}) => notification.title,
  );

const runTaskInNewProcess = async () => {
  screen.unmount();
  restartProcess();
  isServerReachable = true;
  handleNativeRequest.mockClear();
  NativeModules.RNBackgroundFetch.startRun({hasActivity: false});
  await waitUntilSettled();
};

beforeEach(async () => {
  AppState.currentState = 'active';
  isServerReachable = false;
  ({sessionManager} = await launchPhoneApp({
    role: 'staff',
    isSparse: true,
    // A response without an id acknowledges nothing.
    transformResponse: (response, {url}) =>
      url.endsWith('/issues') && !isServerReachable ? {} : response,
  }));
  const {outbox} = sessionManager.getActiveAccount().syncEngine;
  await Promise.all([outbox.submitEntries([FAILURE]), waitUntilSettled()]);
});

test('Sync says that work is not arriving while pulls succeed', async () => {
  await openRoute({name: ROUTES.SYNC});

  expect(screen.getByText('Work is not getting through')).toBeOnTheScreen();
});

test("Sync lists a colleague's unsent failure", async () => {
  const {database} = sessionManager.getActiveAccount().syncEngine;
  await Promise.all([
    database.runStatement(
      "UPDATE device_outbox SET user_id = 'sam'",
      [],
      ['outboxEntry'],
    ),
    waitUntilSettled(),
  ]);

  await openRoute({name: ROUTES.SYNC});

  expect(screen.getByText('Critical issue')).toBeOnTheScreen();
  expect(
    screen.getByText('1 fault found by a colleague not yet sent.'),
  ).toBeOnTheScreen();
});

test.each(['off', 'on'])(
  'with the lock %s, a run without screens sends and pulls',
  async lockSetting => {
    await act(() => sessionManager.saveLockSetting(lockSetting));

    await runTaskInNewProcess();

    expect(listRequestedPaths()).toEqual(
      expect.arrayContaining(['/issues', '/sync']),
    );
  },
);

test('an unsent failure has reminders', async () => {
  expect(await listScheduledTitles()).toContain('A fault has not been sent');
});

test('a run that sends the failure cancels its reminders', async () => {
  await runTaskInNewProcess();

  expect(await listScheduledTitles()).not.toContain(
    'A fault has not been sent',
  );
});

test('the screens open in a process that a run has started', async () => {
  await runTaskInNewProcess();

  await mountScreens();

  expect(
    screen.getByRole('button', {name: 'Sync: Up to date'}),
  ).toBeOnTheScreen();
});

test('closing the screens locks the session of a process that survives', async () => {
  await act(() => sessionManager.saveLockSetting('on'));
  screen.unmount();

  await mountScreens();

  expect(screen.queryByRole('button', {name: /^Sync/})).toBeNull();
});
