import './support/browserGlobals';
import './support/nativeModules';
import {NativeModules} from 'react-native';
import {updateControls} from '../../dev/preview/controls';
import {geolocation as standIn} from '../../dev/standIns/geolocation';
import {geolocation as adapter} from '../../src/platform/geolocation';

const {getCurrentPosition} = NativeModules.RNFusedLocation;

const mockNativeError = code =>
  getCurrentPosition.mockImplementation((_options, _onSuccess, onError) =>
    onError({code, message: 'No position.'}),
  );

beforeEach(() => updateControls({locationPermission: true}));

describe.each([
  ['adapter', adapter],
  ['stand-in', standIn],
])('the %s', (_name, geolocation) => {
  test('reports a position from a mock provider as mocked', async () => {
    updateControls({position: 'mocked'});
    getCurrentPosition.mockImplementation((_options, onSuccess) =>
      onSuccess({
        coords: {latitude: 53.7862, longitude: -1.5281, accuracy: 8},
        mocked: true,
      }),
    );

    expect(await geolocation.getPosition({timeoutMs: 1000})).toEqual({
      lat: 53.7862,
      lng: -1.5281,
      accuracyM: 8,
      isMocked: true,
    });
  });

  test('rejects with location_denied without the permission', async () => {
    updateControls({locationPermission: false});
    mockNativeError(1);

    await expect(
      geolocation.getPosition({timeoutMs: 1000}),
    ).rejects.toMatchObject({code: 'location_denied'});
  });

  test('rejects with location_timeout when there is no fix', async () => {
    updateControls({position: 'timeout'});
    mockNativeError(3);

    await expect(
      geolocation.getPosition({timeoutMs: 1000}),
    ).rejects.toMatchObject({code: 'location_timeout'});
  });
});

test.each([
  [2, 'location_unavailable'],
  [5, 'location_unavailable'],
])('the native error code %i means %s', async (nativeCode, code) => {
  mockNativeError(nativeCode);

  await expect(adapter.getPosition({timeoutMs: 1000})).rejects.toMatchObject({
    code,
  });
});

test('a reading that must not prompt suppresses the system location dialog', async () => {
  getCurrentPosition.mockImplementation((_options, onSuccess) =>
    onSuccess({coords: {}}),
  );

  await adapter.getPosition({timeoutMs: 1000, canPrompt: false});

  expect(getCurrentPosition.mock.lastCall[0].showLocationDialog).toBe(false);
});
