/** What an Admin or the operator does, without any device. */
import {
  buildTestUser,
  createApiClient,
  replaceTemporaryPassword,
  TEMPORARY_PASSWORD,
} from '../../e2e/support/api';

/** Prefers the latest author, who is the most likely to have unsent records. The Admin is never chosen. */
const chooseActiveMember = ({members, submissions}, {userIndex}) => {
  const activeMembers = members.filter(member => member.active);
  return (
    activeMembers.find(({id}) => id === submissions.at(-1)?.userId) ??
    activeMembers[userIndex % activeMembers.length]
  );
};

export const setUserActive = async ({admin}, user, active) => {
  await admin.sendRequest(`PATCH /users/${user.id}`, {active});
  user.active = active;
};

/** Each resolves to whether it had a user to act on. */
export const ACCOUNT_ACTIONS = {
  async deactivateUser(state, step) {
    const user = chooseActiveMember(state, step);
    if (user) {
      await setUserActive(state, user, false);
      state.hasEndedSession = true;
    }
    return Boolean(user);
  },

  async reactivateUser(state) {
    const user = state.members.find(member => !member.active);
    if (user) {
      await setUserActive(state, user, true);
    }
    return Boolean(user);
  },

  async resetPassword(state, step) {
    const user = chooseActiveMember(state, step);
    if (user) {
      await state.admin.sendRequest(
        `POST /users/${user.id}/temporary-password`,
        {temporaryPassword: TEMPORARY_PASSWORD},
      );
      await replaceTemporaryPassword(user.email, user.apiUrl);
      state.hasEndedSession = true;
    }
    return Boolean(user);
  },
};

/** Returns the test user with a new session. */
export const signInTestUser = async ({apiUrl, email, password}) =>
  buildTestUser(
    await createApiClient(null, apiUrl)('POST /auth/login', {email, password}),
    apiUrl,
  );

export const SERVER_ACTIONS = {
  ...ACCOUNT_ACTIONS,

  async backUpServer({server}) {
    await server.createBackup();
    return true;
  },

  async restoreServer(state) {
    await state.server.restoreBackup();
    state.admin = await signInTestUser(state.admin);
    state.hasEndedSession = true;
    state.isRestored = true;
    for (const submission of state.submissions) {
      const row = await submission.device.getOutboxRow(submission.entry.id);
      submission.awaitsReplay = row.state !== 'pending' || !row.is_applied;
    }
    return true;
  },
};
