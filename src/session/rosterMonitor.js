import {listEndedSessionIds} from '@api/sessionRequests';
import {getRecord, listRecords, listRecordsByIds} from '@sync/queries/records';
import {coalesceCalls} from '@utils/coalesceCalls';
import {createTimer} from '@utils/createTimer';

const CHECK_INTERVAL_MS = 30000;

const applyUserRecord = (user, record, teams) => ({
  ...user,
  name: record.name,
  role: record.role,
  teamNames: teams
    .filter(({id}) => record.teamIds.includes(id))
    .map(({name}) => name),
});

/** Keeps the roster of a shared device current while it is online, locked or not. */
export const createRosterMonitor = ({
  accounts,
  anonymousClient,
  network,
  onChange,
  onDeactivated,
  onSessionEnded,
}) => {
  // The status is only a hint, because the device may have replaced the session meanwhile.
  const confirmSessionEnd = async userId => {
    const {credentials, httpClient} = await accounts.getAccount(userId);
    await (credentials.getValue()
      ? httpClient.refreshAccessToken()
      : onSessionEnded(userId));
  };

  /** One request covers every user, so a brief connection is enough. A failed check is repeated at the next interval. */
  const checkSessions = coalesceCalls(async () => {
    const users =
      accounts.getRoster()?.users.filter(({sessionId}) => sessionId) ?? [];
    if (users.length === 0) {
      return;
    }
    const endedIds = await listEndedSessionIds(
      anonymousClient,
      users.map(({sessionId}) => sessionId),
    ).catch(() => []);
    await Promise.allSettled(
      users
        .filter(({sessionId}) => endedIds.includes(sessionId))
        .map(({id}) => confirmSessionEnd(id)),
    );
  });

  const refreshRoster = async database => {
    const {orgId, users} = accounts.getRoster();
    const userIds = users.map(({id}) => id);
    const records = await listRecordsByIds(database, 'user', userIds);
    const teams = await listRecords(database, 'team');
    const organisation = await getRecord(database, 'organisation', orgId);
    const recordsById = new Map(records.map(record => [record.id, record]));
    const hasChanged = await accounts.updateRoster(roster => ({
      ...roster,
      orgName: organisation?.name ?? roster.orgName,
      users: roster.users.map(user =>
        recordsById.has(user.id)
          ? applyUserRecord(user, recordsById.get(user.id), teams)
          : user,
      ),
    }));
    if (hasChanged) {
      onChange();
    }
    await Promise.all(
      records.filter(({active}) => !active).map(({id}) => onDeactivated(id)),
    );
  };

  accounts.subscribeToAccounts(({syncEngine}) =>
    syncEngine.subscribeToPages(({hasMore}) => {
      if (!hasMore && accounts.getRoster()) {
        // A refresh that fails is repeated after the next pull.
        refreshRoster(syncEngine.database).catch(() => {});
      }
    }),
  );

  const checkTimer = createTimer(() => {
    checkTimer.scheduleCall(CHECK_INTERVAL_MS);
    checkSessions();
  });
  let subscriptions = [];

  const stopMonitor = () => {
    checkTimer.cancelCall();
    subscriptions.forEach(unsubscribe => unsubscribe());
    subscriptions = [];
  };

  return {
    checkSessions,
    stopMonitor,
    startMonitor() {
      stopMonitor();
      subscriptions = [
        network.subscribeToForeground(checkSessions),
        network.subscribeToConnectivity(
          hasConnection => hasConnection && checkSessions(),
        ),
      ];
      checkTimer.scheduleCall(CHECK_INTERVAL_MS);
    },
  };
};
