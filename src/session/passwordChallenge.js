const PIN_HEADERS = {'X-Unlock-Method': 'pin'};

/**
 * Returns a client whose writes ask for the password if they need an Admin and `isUnlockedByPin()`.
 * The server says which writes those are. Reads are exempt, because Home makes some unprompted.
 */
export const addPasswordChallenge = (
  httpClient,
  {isUnlockedByPin, requestPassword},
) => ({
  ...httpClient,
  async sendRequest(config) {
    const {method = 'GET', headers} = config;
    if (method === 'GET' || !isUnlockedByPin()) {
      return httpClient.sendRequest(config);
    }
    try {
      return await httpClient.sendRequest({
        ...config,
        headers: {...headers, ...PIN_HEADERS},
      });
    } catch (error) {
      if (error.code === 'password_required' && (await requestPassword())) {
        return httpClient.sendRequest(config);
      }
      throw error;
    }
  },
});
