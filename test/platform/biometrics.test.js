import './support/browserGlobals';
import './support/nativeModules';
import {NativeModules, Platform} from 'react-native';
import {updateControls} from '../../dev/preview/controls';
import {biometrics as standIn} from '../../dev/standIns/biometrics';
import {biometrics as adapter} from '../../src/platform/biometrics';

const {isSensorAvailable, simplePrompt} = NativeModules.ReactNativeBiometrics;
const PROMPT_TEXTS = {message: 'Unlock Kitproof', cancelLabel: 'Use password'};

const formatIosError = code =>
  `Error Domain=com.apple.LocalAuthentication Code=${code} "Description"`;

// Android reports no lock-out before a prompt.
const SENSOR_ERRORS_BY_STATUS = Platform.select({
  android: {
    unavailable: 'BIOMETRIC_ERROR_NO_HARDWARE',
    not_enrolled: 'BIOMETRIC_ERROR_NONE_ENROLLED',
  },
  ios: {
    unavailable: formatIosError(-6),
    not_enrolled: formatIosError(-7),
    locked_out: formatIosError(-8),
  },
});
const UNUSABLE_STATUSES = Object.keys(SENSOR_ERRORS_BY_STATUS);

const PROMPTS_BY_OUTCOME = {
  succeeded: async () => ({success: true}),
  cancelled: async () => ({success: false, error: 'User cancellation'}),
  async failed() {
    throw new Error(
      Platform.select({android: 'Too many attempts.', ios: formatIosError(-1)}),
    );
  },
};

const mockNativeOutcome = outcome => {
  const error = SENSOR_ERRORS_BY_STATUS[outcome];
  const biometryType = Platform.select({android: 'Biometrics', ios: 'FaceID'});
  isSensorAvailable.mockResolvedValue(
    error ? {available: false, error} : {available: true, biometryType},
  );
  simplePrompt.mockImplementation(PROMPTS_BY_OUTCOME[outcome]);
};

const mockBrowserOutcome = outcome => updateControls({biometrics: outcome});
const logPrompt = jest.spyOn(console, 'info').mockImplementation();

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['adapter', adapter, mockNativeOutcome, simplePrompt],
  ['stand-in', standIn, mockBrowserOutcome, logPrompt],
])('the %s', (_name, biometrics, mockOutcome, showPrompt) => {
  test('reports an enrolled sensor with its type', async () => {
    mockOutcome('succeeded');

    expect(await biometrics.getSensor()).toEqual({
      status: 'available',
      type: expect.stringMatching(/^(FaceID|Biometrics)$/),
    });
  });

  test.each(UNUSABLE_STATUSES)('reports a sensor that is %s', async status => {
    mockOutcome(status);

    expect(await biometrics.getSensor()).toEqual({status});
  });

  test.each(UNUSABLE_STATUSES)(
    'resolves to %s without a prompt',
    async status => {
      mockOutcome(status);

      expect(await biometrics.promptUser(PROMPT_TEXTS)).toBe(status);
      expect(showPrompt).not.toHaveBeenCalled();
    },
  );

  test.each(Object.keys(PROMPTS_BY_OUTCOME))(
    'resolves to %s after one prompt',
    async outcome => {
      mockOutcome(outcome);

      expect(await biometrics.promptUser(PROMPT_TEXTS)).toBe(outcome);
      expect(showPrompt).toHaveBeenCalledTimes(1);
    },
  );
});

test("the adapter's prompt does not accept the device's passcode", async () => {
  mockNativeOutcome('succeeded');

  await adapter.promptUser(PROMPT_TEXTS);

  expect(simplePrompt.mock.lastCall).toMatchObject([
    {allowDeviceCredentials: false},
  ]);
});

test('the adapter reports the iOS error for a lock-out during a prompt', async () => {
  mockNativeOutcome('failed');
  simplePrompt.mockRejectedValue(new Error(formatIosError(-8)));

  expect(await adapter.promptUser(PROMPT_TEXTS)).toBe('locked_out');
});
