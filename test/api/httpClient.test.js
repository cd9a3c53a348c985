import {createUserClient} from '@api/httpClient';
import {replacePassword} from '@api/sessionRequests';
import {loadStoredValue} from '@session/storedValue';
import {AppError} from '@utils/AppError';
import {createFakePlatformServices} from '../fakes/platformServices';

const EXPIRED_TOKENS = {access: 'expired', refresh: 'refresh-1'};
const VALID_TOKENS = {
  access: 'access-1',
  refresh: 'refresh-1',
  user: {email: 'sam@example.com'},
};

const rejectWithNetworkError = () =>
  Promise.reject(new AppError('network_error', 'Timed out.'));

const rejectAsUnauthorised = () =>
  Promise.reject(new AppError('session_ended', 'Refused.', {status: 401}));

/** The server accepts every access token except `expired`. `handlersByUrl` replaces its responses. */
const createClient = async (handlersByUrl, tokens = EXPIRED_TOKENS) => {
  const sendRequest = async ({url, accessToken}) =>
    accessToken === 'expired'
      ? rejectAsUnauthorised()
      : (handlersByUrl[url]?.() ?? {accessToken});
  const {credentialStore} = createFakePlatformServices();
  const credentials = await loadStoredValue(credentialStore, 'session', tokens);
  const onSessionEnded = jest.fn();
  const client = createUserClient({
    anonymousClient: {sendRequest},
    credentials,
    onSessionEnded,
  });
  return {client, onSessionEnded};
};

test('parallel 401s cause one refresh', async () => {
  const handleRefresh = jest.fn(async () => ({access: 'renewed'}));
  const {client} = await createClient({'/auth/refresh': handleRefresh});

  const responses = await Promise.all(
    ['/me', '/sync', '/assets'].map(url => client.sendRequest({url})),
  );

  expect(responses).toEqual(Array(3).fill({accessToken: 'renewed'}));
  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

test.each([
  ['network_error', null],
  ['throttled', 429],
  ['service_unavailable', 503],
])('a refresh that fails with %s keeps the session', async (code, status) => {
  const {client, onSessionEnded} = await createClient({
    '/auth/refresh': jest
      .fn()
      .mockRejectedValueOnce(new AppError(code, 'Failed.', {status}))
      .mockResolvedValue({access: 'renewed'}),
  });
  await expect(client.sendRequest({url: '/me'})).rejects.toMatchObject({code});

  expect(await client.sendRequest({url: '/me'})).toEqual({
    accessToken: 'renewed',
  });
  expect(onSessionEnded).not.toHaveBeenCalled();
});

test('a refused refresh ends the session', async () => {
  const {client, onSessionEnded} = await createClient({
    '/auth/refresh': rejectAsUnauthorised,
  });

  await expect(client.sendRequest({url: '/me'})).rejects.toMatchObject({
    status: 401,
  });

  expect(onSessionEnded).toHaveBeenCalledTimes(1);
});

test('a refresh refused during a password change keeps the session', async () => {
  let resolveChange;
  const changeResponse = new Promise(resolve => {
    resolveChange = resolve;
  });
  const {client, onSessionEnded} = await createClient(
    {
      '/auth/refresh': rejectAsUnauthorised,
      '/auth/password': () => changeResponse,
    },
    VALID_TOKENS,
  );
  const requests = [replacePassword(client, {}), client.refreshAccessToken()];
  await new Promise(resolve => setTimeout(resolve));

  resolveChange({access: 'access-2', refresh: 'refresh-2'});
  await Promise.all(requests);

  expect(client.getAccessToken()).toBe('access-2');
  expect(onSessionEnded).not.toHaveBeenCalled();
});

test('a password change whose response is lost gets new tokens from a sign-in', async () => {
  const {client} = await createClient(
    {
      '/auth/password': rejectWithNetworkError,
      '/auth/login': () => ({access: 'access-2', refresh: 'refresh-2'}),
    },
    VALID_TOKENS,
  );

  await replacePassword(client, {});

  expect(client.getAccessToken()).toBe('access-2');
});

test('a password change that never reached the server reports the network error', async () => {
  const {client} = await createClient(
    {
      '/auth/password': rejectWithNetworkError,
      '/auth/login': rejectAsUnauthorised,
    },
    VALID_TOKENS,
  );

  await expect(replacePassword(client, {})).rejects.toMatchObject({
    code: 'network_error',
  });
});
