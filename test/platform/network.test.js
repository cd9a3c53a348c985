import './support/browserGlobals';
import './support/nativeModules';
import {handleNativeRequest} from './support/nativeNetworking';
import {AppState, DeviceEventEmitter} from 'react-native';
import {createAnonymousClient} from '@api/httpClient';
import {updateControls} from '../../dev/preview/controls';
import {network as standIn} from '../../dev/standIns/network';
import {files} from '../../src/platform/files';
import {createNetwork} from '../../src/platform/network';

const apiUrl = 'https://kitproof.example';
const adapter = createNetwork({apiUrl});

const nativeDriver = {
  dropConnection: () =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
      type: 'none',
      isConnected: false,
      isInternetReachable: false,
    }),
  setAppState: appState => AppState.addEventListener.mock.lastCall[1](appState),
};

const browserDriver = {
  dropConnection() {
    updateControls({isAirplaneMode: true});
    dispatchEvent(new Event('storage'));
  },
  setAppState(appState) {
    global.document = {hidden: appState !== 'active'};
    dispatchEvent(new Event('visibilitychange'));
  },
};

describe.each([
  ['adapter', adapter, nativeDriver],
  ['stand-in', standIn, browserDriver],
])('the %s', (_name, network, {dropConnection, setAppState}) => {
  test('reports the current connectivity to a new subscriber', async () => {
    expect(await new Promise(network.subscribeToConnectivity)).toBe(true);
  });

  test('reports a lost connection', () => {
    const listener = jest.fn();
    network.subscribeToConnectivity(listener);

    dropConnection();

    expect(listener).toHaveBeenLastCalledWith(false);
  });

  test.each([
    ['active', 1],
    ['background', 0],
  ])(
    'reports the app state %s as the foreground %i times',
    (appState, expectedCount) => {
      const listener = jest.fn();
      network.subscribeToForeground(listener);

      setAppState(appState);

      expect(listener).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

test('an upload reaches the native module as a multipart file part', async () => {
  const {sendRequest} = createAnonymousClient({
    apiUrl,
    httpAdapter: adapter.httpAdapter,
  });
  const file = {
    uri: 'file:///app/photo.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  };
  const data = new FormData();
  data.append('file', await files.createUploadPart(file));
  handleNativeRequest.mockReturnValue({});

  await sendRequest({method: 'POST', url: '/media', data});

  const [request] = handleNativeRequest.mock.lastCall;
  expect(request.data.formData).toMatchObject([{...file, fieldName: 'file'}]);
  // The native module adds the multipart Content-Type with its boundary.
  expect(request.headers).not.toHaveProperty('content-type');
});
