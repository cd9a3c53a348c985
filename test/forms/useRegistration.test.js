import {renderHook} from '@testing-library/react-native';
import {useSessionManager} from '@providers/RuntimeContext';
import {useRegistration} from '@screens/auth/useRegistration';

jest.mock('@providers/RuntimeContext', () => ({useSessionManager: jest.fn()}));

const CREDENTIALS = {email: 'alex@example.com', password: 'correct-horse'};
const REFUSAL = {code: 'email_in_use', status: 409};

test.each([
  [
    'a lost response signs in',
    {code: 'network_error', status: null},
    [[CREDENTIALS]],
  ],
  ['a refusal does not sign in', REFUSAL, []],
])('a refused repeat after %s', async (_name, firstError, expectedCalls) => {
  const signInUser = jest.fn().mockResolvedValue();
  const registerOrganisation = jest
    .fn()
    .mockRejectedValueOnce(firstError)
    .mockRejectedValueOnce(REFUSAL);
  useSessionManager.mockReturnValue({registerOrganisation, signInUser});
  const submitRegistration = renderHook(useRegistration).result.current;
  await Promise.allSettled([submitRegistration(CREDENTIALS)]);

  await Promise.allSettled([submitRegistration(CREDENTIALS)]);

  expect(signInUser.mock.calls).toEqual(expectedCalls);
});
