import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import axios from 'axios';
import {
  buildErrorResponse,
  settleResponse,
  throwNetworkError,
} from '../support';

// Longer than a user waits for the response to a submission.
const LATE_RESPONSE_MS = 6000;

/** Each fault returns the response that the app sees. `forwardRequest` reaches the real server. */
const FAULTS = {
  none: ({forwardRequest}) => forwardRequest(),
  droppedRequest: throwNetworkError,
  lostResponse: ({forwardRequest}) => forwardRequest().then(throwNetworkError),
  duplicateRequest: async ({forwardRequest}) =>
    (await Promise.all([forwardRequest(), forwardRequest()]))[1],
  serverError: () => buildErrorResponse(500, 'server_error'),
  rateLimit: () => buildErrorResponse(429, 'throttled'),
  captivePortal: () => ({status: 200, data: '<html>Accept the terms</html>'}),
  async gatewayErrorAfterCommit({forwardRequest}) {
    await forwardRequest();
    return {status: 502, data: '<html>Bad Gateway</html>'};
  },
  async lateResponse({forwardRequest}) {
    const response = await forwardRequest();
    await jest.advanceTimersByTimeAsync(LATE_RESPONSE_MS);
    return response;
  },
  expiredToken({forwardRequest, expireToken}) {
    expireToken();
    return forwardRequest();
  },
};

export const FAULT_NAMES = Object.keys(FAULTS);

/** The network between all devices and the server. */
export const createFaultyNetwork = apiUrl => {
  const expiredTokens = new Set();
  const pendingRequests = new Set();

  const fetchResponse = async ({method, url, params, data, accessToken}) => {
    const requestUrl = axios.getUri({baseURL: apiUrl, url, params});
    // The server gives the same 401 for a malformed token as for an expired one.
    const token = expiredTokens.has(accessToken) ? 'expired' : accessToken;
    const response = await fetch(requestUrl, {
      method,
      body: data,
      headers: {
        ...(accessToken && {Authorization: `Bearer ${token}`}),
        ...(typeof data === 'string' && {'Content-Type': 'application/json'}),
      },
    });
    return {status: response.status, data: await response.text()};
  };

  const applyFault = async (config, faultName) => {
    const response = await FAULTS[faultName]({
      forwardRequest: () => fetchResponse(config),
      expireToken: () => expiredTokens.add(config.accessToken),
    });
    return settleResponse(response, config);
  };

  return {
    sendRequest(config, faultName) {
      const request = applyFault(config, faultName);
      pendingRequests.add(request);
      return request.finally(() => pendingRequests.delete(request));
    },

    /** Timers are fake and storage is in memory, so an app without a pending request is idle. */
    async waitUntilIdle() {
      do {
        await Promise.allSettled([...pendingRequests]);
        await yieldToEventLoop();
      } while (pendingRequests.size > 0);
    },
  };
};
