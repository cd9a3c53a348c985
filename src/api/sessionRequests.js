// These requests bypass RTK Query, so that no password or token enters a Redux action or the store.

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['CredentialsRequest']} data */
export const createSession = (anonymousClient, data, config) =>
  anonymousClient.sendRequest({
    method: 'POST',
    url: '/auth/login',
    data,
    ...config,
  });

/** @param {Schemas['RegistrationRequest']} data */
export const createOrganisation = (anonymousClient, data) =>
  anonymousClient.sendRequest({method: 'POST', url: '/auth/register', data});

export const revokeSession = (anonymousClient, refresh) =>
  anonymousClient.sendRequest({
    method: 'POST',
    url: '/auth/logout',
    data: {refresh},
  });

export const listEndedSessionIds = async (anonymousClient, sessionIds) => {
  /** @type {Schemas['SessionStatus']} */
  const {endedSessionIds} = await anonymousClient.sendRequest({
    method: 'POST',
    url: '/auth/session-status',
    data: {sessionIds},
  });
  return endedSessionIds;
};

/** @returns {Promise<Schemas['SessionId']>} */
export const recordSharedMode = (userClient, isEnabled) =>
  userClient.sendRequest({
    method: 'POST',
    url: '/auth/shared-mode',
    data: {isEnabled},
  });

/**
 * If the response is lost, the server may already have invalidated the stored tokens.
 * A sign-in with the new password then replaces them.
 * @param {Schemas['PasswordChangeRequest']} data
 */
export const replacePassword = (userClient, data) =>
  userClient.replaceTokens(async ({anonymousClient, accessToken, user}) => {
    try {
      return await anonymousClient.sendRequest({
        method: 'POST',
        url: '/auth/password',
        data,
        accessToken,
      });
    } catch (changeError) {
      if (changeError.status) {
        throw changeError;
      }
      const credentials = {userId: user.id, password: data.newPassword};
      return createSession(anonymousClient, credentials).catch(() => {
        throw changeError;
      });
    }
  });
