import {recordSharedMode} from '@api/sessionRequests';
import {getRecord} from '@sync/queries/records';
import {enrolUser} from './roster';

/** Turning shared mode on or off needs a connection: the server checks the user's role and audits the change. */
export const createSharedMode = ({
  accounts,
  rosterMonitor,
  session,
  transitions: {defineTransition},
}) => {
  const createRoster = defineTransition(async sessionId => {
    const {database} = session.getAccount().syncEngine;
    const user = session.getUser();
    const organisation = await getRecord(database, 'organisation', user.orgId);
    await session.getLockStore().removePin();
    await accounts.saveRoster(
      enrolUser(
        {orgId: user.orgId, orgName: organisation?.name ?? '', users: []},
        {user, sessionId},
      ),
    );
    rosterMonitor.startMonitor();
    // The password may have been typed at a sign-in weeks ago.
    session.setPasswordVerified(false);
  });

  const removeSecrets = async ({id}) => {
    const lockStore = await accounts.getLockStore(id);
    await (id === accounts.getActiveUserId()
      ? lockStore.removePin()
      : lockStore.removeSecrets());
  };

  const deleteRoster = defineTransition(async userId => {
    // Another user, or a locked session, must not be left signed in without a lock.
    if (session.isLocked() || userId !== accounts.getActiveUserId()) {
      return;
    }
    const {users} = accounts.getRoster();
    await accounts.saveRoster(null);
    rosterMonitor.stopMonitor();
    session.reportSession();
    // A hash that stays opens nothing, because the next sign-in removes it.
    await Promise.allSettled(users.map(removeSecrets));
  });

  return {
    /** The session then reports `needsPin`. */
    async enableSharedMode() {
      const {httpClient} = session.getAccount();
      const {sessionId} = await recordSharedMode(httpClient, true);
      await createRoster(sessionId);
    },

    /** Signs out everyone but the active user. Their outboxes are still sent. */
    async disableSharedMode() {
      const {userId, httpClient} = session.getAccount();
      await recordSharedMode(httpClient, false);
      await accounts.openAllAccounts();
      await deleteRoster(userId);
      await accounts.revokeSignedOutTokens();
    },

    async savePin(pin) {
      await session.getLockStore().savePin(pin);
      session.reportSession();
    },

    /** Shows the roster. Unlike `lockSession`, it discards the user's screens at once. */
    switchUser: defineTransition(() => session.closeSession()),
  };
};
