/** Starts the real index.js on the fake native modules. */
import './nativeModules';
import './phoneGlobals';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {cloneElement} from 'react';
import {AppRegistry, Dimensions} from 'react-native';
import {handleNativeRequest} from './nativeNetworking';
import {sqlJsPromise} from './nativeStorage';
import {startRuntime} from '@redux/Store/startRuntime';
import {buildSampleResponse, SAMPLE_ID} from '../../fakes/sampleApi';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');

export const [[registeredName, getRootComponent]] =
  registerComponent.mock.calls;

const appElement = getRootComponent()();
let {runtime} = appElement.props;

/** index.js runs once for a test file, so each simulated process gets its own runtime. No screen is mounted. */
export const restartProcess = () => {
  runtime.sessionManager.stopAccounts();
  runtime = startRuntime({
    apiUrl: 'https://kitproof.example',
    platformServices: runtime.platformServices,
  });
  return runtime;
};

jest.useFakeTimers({now: new Date('2030-06-14T08:00:00Z')});

// Each render can start a query whose result causes the next render.
const SETTLING_RENDER_COUNT = 15;

export const waitUntilSettled = async () => {
  for (let index = 0; index < SETTLING_RENDER_COUNT; index++) {
    await act(() => jest.advanceTimersByTimeAsync(20));
  }
};

export const mountScreens = () => {
  render(cloneElement(appElement, {runtime}));
  return waitUntilSettled();
};

afterEach(() => runtime.sessionManager.stopAccounts());

const storeKeychainItem = (key, value) =>
  runtime.platformServices.credentialStore.setItem(key, value);

/** Launches with a stored session if `role` is given. Other options are as for `buildSample`. */
export const launchPhoneApp = async ({
  role,
  width = 390,
  isSparse = false,
  overrides,
  transformResponse = response => response,
} = {}) => {
  Dimensions.set({window: {width, height: 844, scale: 2, fontScale: 1}});
  const options = {
    isSparse,
    overrides: {
      role: role ?? 'staff',
      active: true,
      mustChangePassword: false,
      ...overrides,
    },
  };
  handleNativeRequest.mockImplementation(request =>
    transformResponse(buildSampleResponse(request, options), request),
  );
  const tokens = handleNativeRequest({
    method: 'POST',
    url: 'https://kitproof.example/auth/login',
  });
  await storeKeychainItem(`session.${SAMPLE_ID}`, role ? tokens : null);
  await storeKeychainItem(`lock.${SAMPLE_ID}`, {setting: null});
  await storeKeychainItem('device', {
    activeUserId: role ? SAMPLE_ID : null,
    userIds: [],
  });
  await sqlJsPromise;
  restartProcess();
  await mountScreens();
  return runtime;
};

export const pressControl = async element => {
  fireEvent.press(element);
  await waitUntilSettled();
};

/** The test renderer computes no layout, and a chart renders only when it has a width. */
const reportLayouts = () => {
  const event = {
    nativeEvent: {layout: {x: 0, y: 0, width: 360, height: 240}},
    persist() {},
  };
  const views = screen.UNSAFE_root.findAll(
    ({type, props}) => type === 'View' && props.onLayout,
  );
  act(() => views.forEach(({props}) => props.onLayout(event)));
};

/** Replaces the signed-in stack with the tabs and, unless it is a tab, `route` above them. */
export const openRoute = async ({name, tab}, params) => {
  const {navigation} = screen.UNSAFE_root.findAll(
    ({props}) => props.route?.name === 'Tabs' && props.navigation,
  )[0].props;
  const routes = tab
    ? [{name: 'Tabs', params: {screen: name}}]
    : [navigation.getState().routes[0], {name, params}];
  act(() => navigation.reset({routes}));
  await waitUntilSettled();
  reportLayouts();
};
