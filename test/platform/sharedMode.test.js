import {
  launchPhoneApp,
  openRoute,
  pressControl,
  waitUntilSettled,
} from './support/phoneApp';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {SAMPLE_ID} from '../fakes/sampleApi';

jest.mock('@session/passwordHash', () => ({
  createPinHash: async pin => ({pin}),
  matchesHash: async (pin, hash) => pin === hash.pin,
}));

const PIN = '482915';

let runtime;

const pressButton = name => pressControl(screen.getByRole('button', {name}));

const typePin = async () => {
  [...PIN].forEach(digit => fireEvent.press(screen.getByText(digit)));
  await waitUntilSettled();
};

const pressBack = Platform.select({
  android: () => act(async () => DeviceEventEmitter.emit('hardwareBackPress')),
  ios: () => pressButton('Back'),
});

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const isLocked = () => runtime.store.getState().session.isLocked;

/** Ends on a form, unlocked. */
const enterSharedMode = async () => {
  const {enableSharedMode, savePin} = runtime.sessionManager;
  enableSharedMode().then(() => savePin(PIN));
  await waitUntilSettled();
  await openRoute({name: 'ProfileForm'});
};

beforeEach(async () => {
  runtime = await launchPhoneApp({
    role: 'supervisor',
    isSparse: true,
    overrides: {
      name: 'Priya Nair',
      assigneeUserId: SAMPLE_ID,
      dueAt: '2030-06-20T08:00:00Z',
    },
  });
});

test('the same user returns from the idle lock to their typed text, also after going back on the pad', async () => {
  await enterSharedMode();
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Priya Shah');
  await advanceTime(120000);
  await pressButton(/Priya Nair/);
  await pressBack();

  await pressButton(/Priya Nair/);
  await typePin();

  expect(screen.getByDisplayValue('Priya Shah')).toBeVisible();
});

test('leaving the password prompt aborts its request', async () => {
  const unlockWithPassword = jest
    .spyOn(runtime.sessionManager, 'unlockWithPassword')
    .mockReturnValue(new Promise(() => {}));
  await enterSharedMode();
  await advanceTime(120000);
  await pressButton(/Priya Nair/);
  await pressControl(screen.getByText('Use my password'));
  fireEvent.changeText(screen.getByLabelText('Password'), 'a-password');
  await pressButton('Continue');

  await pressBack();

  const [, {signal}] = unlockWithPassword.mock.lastCall;
  expect(signal.aborted).toBe(true);
});

test('typing defers the idle lock', async () => {
  await enterSharedMode();
  await advanceTime(100000);

  fireEvent(screen.getByLabelText('Your name'), 'change');
  await advanceTime(100000);

  expect(isLocked()).toBe(false);
});

test('closing the screens locks the device', async () => {
  await enterSharedMode();

  screen.unmount();

  expect(isLocked()).toBe(true);
});

test("shared mode cancels the reminders of a user's checks", async () => {
  const {listNotifications} = runtime.platformServices.systemNotifications;
  await advanceTime(5000);
  expect(await listNotifications()).not.toEqual([]);

  await enterSharedMode();

  expect(await listNotifications()).toEqual([]);
});
