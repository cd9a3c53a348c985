import './support/browserGlobals';
import './support/nativeModules';
import {NativeModules, Platform} from 'react-native';
import {updateControls} from '../../dev/preview/controls';
import {permissions as standIn} from '../../dev/standIns/permissions';
import {permissions as adapter} from '../../src/platform/permissions';

const {RNPermissions} = NativeModules;

const mockNativeStatus = status => {
  RNPermissions.request.mockResolvedValue(status);
  RNPermissions.requestMultiple.mockImplementation(async ([name]) => ({
    [name]: status,
  }));
  RNPermissions.check.mockResolvedValue(status);
  RNPermissions.checkMultiple.mockImplementation(async ([name]) => ({
    [name]: status,
  }));
  RNPermissions.requestNotifications.mockResolvedValue({status});
};

describe.each([
  ['adapter', adapter],
  ['stand-in', standIn],
])('the %s', (_name, permissions) => {
  const NAMES = ['camera', 'location', 'notifications'];

  test.each(NAMES)('resolves to true when %s is granted', async name => {
    mockNativeStatus('granted');

    expect(await permissions.requestPermission(name)).toBe(true);
  });

  test.each(NAMES)('resolves to false when %s is blocked', async name => {
    updateControls({[`${name}Permission`]: false});
    mockNativeStatus('blocked');

    expect(await permissions.requestPermission(name)).toBe(false);
  });

  test.each([
    ['granted', true],
    ['denied', false],
  ])('reads a camera permission that is %s', async (status, isGranted) => {
    updateControls({cameraPermission: isGranted});
    mockNativeStatus(status);

    expect(await permissions.hasPermission('camera')).toBe(isGranted);
  });

  test.each([
    ['granted', 'full', true],
    ['denied', 'reduced', false],
  ])(
    'reads a precise location permission that is %s',
    async (status, accuracy, isGranted) => {
      updateControls({preciseLocationPermission: isGranted});
      mockNativeStatus(status);
      RNPermissions.checkLocationAccuracy.mockResolvedValue(accuracy);

      expect(await permissions.hasPermission('preciseLocation')).toBe(
        isGranted,
      );
    },
  );
});

test('a location request offers precise location', async () => {
  mockNativeStatus('granted');
  const [nativeRequest, expectedArgument] = Platform.select({
    android: [
      RNPermissions.requestMultiple,
      expect.arrayContaining(['android.permission.ACCESS_FINE_LOCATION']),
    ],
    ios: [RNPermissions.requestLocationAccuracy, 'SiteVerification'],
  });
  nativeRequest.mockClear();

  await adapter.requestPermission('location');

  expect(nativeRequest).toHaveBeenCalledWith(expectedArgument);
});
