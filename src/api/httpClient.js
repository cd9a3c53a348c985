import {Mutex} from 'async-mutex';
import axios from 'axios';
import {AppError} from '@utils/AppError';
import {retryWhileBusy} from './retryWhileBusy';

/** @typedef {import('./schema').components['schemas']} Schemas */

const REQUEST_TIMEOUT_MS = 30000;

const isJsonObject = data => typeof data === 'object' && data !== null;

/** A captive portal answers with 200 and an HTML page, which must not count as success. */
const readResponseBody = response => {
  if (response.status === 204) {
    return null;
  }
  if (!isJsonObject(response.data)) {
    throw new AppError(
      'network_error',
      `The response to ${response.config.url} is not JSON.`,
    );
  }
  return response.data;
};

/** Only a response with the server's error body keeps its status; a proxy's 401 or 404 does not. */
const throwAppError = error => {
  /** @type {Schemas['Error'] | undefined} */
  const body = error.response?.data;
  if (body?.code && isJsonObject(body.fieldErrors)) {
    throw new AppError(body.code, body.message, {
      status: error.response.status,
      fieldErrors: body.fieldErrors,
      retryAfter: error.response.headers['retry-after'],
    });
  }
  throw new AppError(
    error.response ? 'service_unavailable' : 'network_error',
    error.message,
  );
};

/** `sendRequest(axiosConfig)` resolves to the response body or rejects with an `AppError`. */
export const createAnonymousClient = ({apiUrl, httpAdapter}) => {
  const instance = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });
  instance.interceptors.request.use(config => {
    if (config.accessToken) {
      config.headers.setAuthorization(`Bearer ${config.accessToken}`);
    }
    if (config.data instanceof FormData) {
      // Android rejects a FormData body with axios's default Content-Type.
      config.headers.setContentType('multipart/form-data');
    }
    return config;
  });
  instance.interceptors.response.use(readResponseBody, throwAppError);
  return {apiUrl, sendRequest: config => instance.request(config)};
};

/**
 * A client bound to one user's tokens, so a request is never sent as another user.
 * Parallel 401s share one refresh. Only the server's own 401 to that refresh ends the session.
 */
export const createUserClient = ({
  anonymousClient,
  credentials,
  onSessionEnded,
}) => {
  const replacementMutex = new Mutex();
  let pendingRefresh = null;

  const getTokens = () => {
    const tokens = credentials.getValue();
    if (!tokens) {
      throw new AppError('session_ended', 'The user has no tokens.', {
        status: 401,
      });
    }
    return tokens;
  };

  const requestAccessToken = async () => {
    const {refresh} = getTokens();
    const isCurrentSession = () => credentials.getValue()?.refresh === refresh;
    try {
      /** @type {Schemas['AccessToken']} */
      const {access} = await anonymousClient.sendRequest({
        method: 'POST',
        url: '/auth/refresh',
        data: {refresh},
      });
      if (isCurrentSession()) {
        await credentials.updateValue({access});
      }
    } catch (error) {
      // A password change invalidates the old tokens before its response brings the new ones.
      await replacementMutex.waitForUnlock();
      if (!isCurrentSession()) {
        return;
      }
      if (error.status === 401) {
        await onSessionEnded();
      }
      throw error;
    }
  };

  const refreshAccessToken = () => {
    pendingRefresh ??= requestAccessToken().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  };

  /** Calls `operation(accessToken)`, and once more with a new token if it rejects with status 401. */
  const runWithAccessToken = async operation => {
    const {access} = getTokens();
    try {
      return await operation(access);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      if (getTokens().access === access) {
        await refreshAccessToken();
      }
      return operation(getTokens().access);
    }
  };

  return {
    apiUrl: anonymousClient.apiUrl,
    getAccessToken: () => credentials.getValue()?.access,
    refreshAccessToken,
    runWithAccessToken,
    /** `onWaitStart` is called if the request has to wait for the organisation's other work. */
    sendRequest: ({onWaitStart, ...config}) =>
      retryWhileBusy(
        () =>
          runWithAccessToken(accessToken =>
            anonymousClient.sendRequest({...config, accessToken}),
          ),
        {onWaitStart},
      ),
    /** Stores the `SessionTokens` that `requestTokens({anonymousClient, accessToken, user})` resolves to. */
    replaceTokens: requestTokens =>
      runWithAccessToken(accessToken =>
        replacementMutex.runExclusive(async () =>
          credentials.updateValue(
            await requestTokens({
              anonymousClient,
              accessToken,
              user: getTokens().user,
            }),
          ),
        ),
      ),
  };
};
