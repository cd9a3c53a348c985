import {launchPhoneApp, openRoute, pressControl} from './support/phoneApp';
import {act, screen} from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Dimensions,
  Platform,
} from 'react-native';
import {ScreenStackItem} from 'react-native-screens';
import {ROUTES} from '@constants/routeNames';
import {setLaunchUrl} from './support/launchUrl';

const pressBack = Platform.select({
  android: () => act(async () => DeviceEventEmitter.emit('hardwareBackPress')),
  ios: () => pressControl(screen.getByRole('button', {name: 'Back'})),
});

test('the link that launched the app opens its screen', async () => {
  setLaunchUrl('kitproof://backups');

  await launchPhoneApp({role: 'admin'});

  expect(screen.getByRole('heading', {name: 'Backups'})).toBeOnTheScreen();
});

test('the access denied state is announced', async () => {
  await launchPhoneApp({role: 'staff'});

  await openRoute({name: ROUTES.USER_DIRECTORY});

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Access denied\. /),
  );
});

test('screens fade when the device reduces motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

  await launchPhoneApp({role: 'staff'});

  expect(screen.UNSAFE_getByType(ScreenStackItem).props.stackAnimation).toBe(
    'fade',
  );
});

test('going back closes a detail that covers its list after rotation', async () => {
  await launchPhoneApp({role: 'admin', width: 844});
  await openRoute({name: ROUTES.USER_DIRECTORY});
  await pressControl(screen.getByRole('button', {name: /Admin/}));
  act(() =>
    Dimensions.set({window: {...Dimensions.get('window'), width: 390}}),
  );

  await pressBack();

  expect(screen.getByRole('heading', {name: 'People'})).toBeVisible();
});
