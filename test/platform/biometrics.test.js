import ReactNativeBiometrics from 'react-native-biometrics';
import {biometrics} from '../../src/platform/biometrics';

const formatIosError = code =>
  `Error Domain=com.apple.LocalAuthentication Code=${code} "Description"`;

const spyOnSensor = methodName =>
  jest.spyOn(ReactNativeBiometrics.prototype, methodName);

test.each([
  ['BIOMETRIC_ERROR_NO_HARDWARE', 'unavailable'],
  ['BIOMETRIC_ERROR_NONE_ENROLLED', 'not_enrolled'],
  [formatIosError(-6), 'unavailable'],
  [formatIosError(-7), 'not_enrolled'],
  [formatIosError(-8), 'locked_out'],
])('the sensor error %s means %s', async (error, status) => {
  spyOnSensor('isSensorAvailable').mockResolvedValue({available: false, error});

  expect(await biometrics.getSensor()).toEqual({status});
});

test.each([
  ['succeeded', async () => ({success: true})],
  ['cancelled', async () => ({success: false})],
  ['failed', () => Promise.reject(new Error(formatIosError(-1)))],
  ['locked_out', () => Promise.reject(new Error(formatIosError(-8)))],
])('a prompt reports %s', async (expectedOutcome, showPrompt) => {
  spyOnSensor('isSensorAvailable').mockResolvedValue({available: true});
  spyOnSensor('simplePrompt').mockImplementation(showPrompt);

  expect(await biometrics.promptUser({})).toBe(expectedOutcome);
});
