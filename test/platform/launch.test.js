import {
  launchPhoneApp,
  openRoute,
  pressControl,
  registeredName,
  waitUntilSettled,
} from './support/phoneApp';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Modal, Platform} from 'react-native';
import {ROUTES} from '@constants/routeNames';
import {BACKGROUND_WORK_DELAY_MS} from '@constants/timing';
import * as answerInputModule from '@screens/MainStack/Inspections/AnswerInput';
import * as reminderPlanModule from '@sync/alerts/reminderPlan';
import * as metadataModule from '@sync/metadata';
import * as assetQueries from '@sync/queries/assets';
import * as thumbnailPrefetchModule from '@sync/thumbnailPrefetch';
import {SAMPLE_ID} from '../fakes/sampleApi';
import {suspendPullAfterFirstPage} from './support/firstPull';

const ITEMS = ['Guard', 'Cable', 'Switch'].map(label => ({
  id: label,
  label,
  type: 'pass_fail',
  critical: false,
}));

const startInspection = async () => {
  await launchPhoneApp({
    role: 'staff',
    isSparse: true,
    overrides: {items: ITEMS},
  });
  await openRoute({name: ROUTES.RUN_INSPECTION}, {assetId: SAMPLE_ID});
};

const passItem = index =>
  pressControl(screen.getAllByRole('radio', {name: 'Pass'})[index]);

/** Android has a back button, and only iOS reports that a modal has left the screen. */
const {pressBack, dismissModals} = Platform.select({
  android: {
    pressBack: () =>
      act(async () => DeviceEventEmitter.emit('hardwareBackPress')),
    dismissModals() {},
  },
  ios: {
    pressBack: () => pressControl(screen.getByRole('button', {name: 'Close'})),
    dismissModals: () =>
      act(async () =>
        screen
          .UNSAFE_getAllByType(Modal)
          .forEach(({props}) => props.onDismiss?.()),
      ),
  },
});

const advanceToBackgroundWork = () =>
  act(() => jest.advanceTimersByTimeAsync(BACKGROUND_WORK_DELAY_MS));

test('index.js registers the component that both native projects start', () => {
  expect(registeredName).toBe('Kitproof');
});

test('a sign-in on a new device reaches Home with pulled records', async () => {
  await launchPhoneApp();
  fireEvent.changeText(
    screen.getByLabelText('Email address'),
    'sam@example.com',
  );
  fireEvent.changeText(
    screen.getByLabelText('Password'),
    'correct-horse-battery',
  );
  await waitUntilSettled();

  await pressControl(screen.getByRole('button', {name: 'Sign in'}));

  expect(screen.getByText('Your checks')).toBeOnTheScreen();
});

test('assets open after the first page of the first pull, below its progress', async () => {
  await launchPhoneApp({
    role: 'staff',
    transformResponse: suspendPullAfterFirstPage,
  });

  await pressControl(screen.getByRole('button', {name: 'Find equipment'}));

  expect(screen.getByText('Circular saw')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 50});
});

test('Home reads its site without waiting for the query for assets', async () => {
  const hasAssets = jest
    .spyOn(assetQueries, 'hasAssets')
    .mockReturnValue(new Promise(() => {}));
  const getMetadata = jest.spyOn(metadataModule, 'getMetadata');

  await launchPhoneApp({role: 'supervisor'});
  hasAssets.mockRestore();

  expect(getMetadata).toHaveBeenCalledWith(expect.anything(), 'homeSiteId');
});

test('reminders are planned only after the launch', async () => {
  const planAlerts = jest.spyOn(reminderPlanModule, 'planReminderAlerts');
  await launchPhoneApp({role: 'staff'});
  expect(planAlerts).not.toHaveBeenCalled();

  await advanceToBackgroundWork();

  expect(planAlerts).toHaveBeenCalledTimes(1);
});

test('thumbnails are prefetched only after the launch', async () => {
  const prefetchThumbnails = jest.fn();
  jest
    .spyOn(thumbnailPrefetchModule, 'createThumbnailPrefetch')
    .mockReturnValueOnce(prefetchThumbnails);
  await launchPhoneApp({role: 'staff'});
  expect(prefetchThumbnails).not.toHaveBeenCalled();

  await advanceToBackgroundWork();

  expect(prefetchThumbnails).toHaveBeenCalledTimes(1);
});

test('going back from an answered check asks before leaving', async () => {
  await startInspection();
  await passItem(0);

  await pressBack();

  expect(screen.getByText('Leave this check?')).toBeOnTheScreen();
});

test('the action of a menu runs when its sheet has left the screen', async () => {
  await startInspection();
  await passItem(0);
  await pressBack();

  await pressControl(screen.getByText('Finish it later'));
  await dismissModals();

  expect(screen.queryByText('1. Guard')).toBeNull();
});

test('an answer re-renders only its own item', async () => {
  const renderAnswerInput = jest.spyOn(answerInputModule, 'default');
  await startInspection();
  renderAnswerInput.mockClear();

  await passItem(1);

  expect(renderAnswerInput.mock.calls.map(([{item}]) => item.label)).toEqual([
    'Cable',
  ]);
});
