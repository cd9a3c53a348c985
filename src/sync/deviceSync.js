import {Mutex} from 'async-mutex';
import {createListenerSet} from '@utils/createListenerSet';
import {createAccountPulls} from './accountPulls';
import {escalateDraft} from './fallbackIssues';
import {subscribeToQuery} from './liveQuery';
import {openLocalDatabase} from './localDatabase';
import {createOutboxSender} from './outboxSender';
import {countPendingFailures, listPendingAuthorIds} from './queries/outbox';
import {createRetention} from './retention';
import {openSyncEngine} from './syncEngine';
import {reviewUnsendableEntries} from './unsendableEntries';

/**
 * The database, outbox sender and pulls that all users of this device share, and the sync engine of each.
 * The database opens when it is first needed.
 *
 * @param isEnrolled true for the id of a user whose scopes are pulled although they are not active
 */
export const createDeviceSync = ({
  platformServices,
  getActiveUserId,
  isEnrolled,
}) => {
  const {files, network} = platformServices;
  const enginesByUserId = new Map();
  const openingMutex = new Mutex();
  const reviewMutex = new Mutex();
  const failureListeners = createListenerSet();
  let device = null;
  let failureCount = null;
  let hasConnection = true;

  const getActiveEngine = () => enginesByUserId.get(getActiveUserId());
  const canSend = userId => Boolean(enginesByUserId.get(userId)?.hasTokens());

  // The server refuses to synchronise until a temporary password is replaced.
  const needsAccountPull = ({database, hasTokens, isReplicating}) =>
    hasTokens() &&
    !isReplicating() &&
    !database.getUser().mustChangePassword &&
    isEnrolled(database.userId);
  const accountPulls = createAccountPulls(() =>
    [...enginesByUserId.values()].filter(needsAccountPull),
  );

  const updateSendErrors = ({errorCode, authorIds}) =>
    enginesByUserId.forEach((engine, userId) => {
      // Sync lists an unsent failure for every user.
      const isAffected = authorIds.includes(userId) || failureCount > 0;
      const sendErrorCode = isAffected ? errorCode : null;
      if (sendErrorCode !== engine.getStatus().sendErrorCode) {
        engine.updateStatus({sendErrorCode});
      }
    });

  const updateFailureCount = count => {
    if (count !== failureCount) {
      failureCount = count;
      failureListeners.notifyListeners(count);
    }
  };

  const resumeSynchronisation = () => {
    device?.sender.sendPendingItems();
    getActiveEngine()?.synchroniseNow();
  };

  const handleForeground = () => {
    resumeSynchronisation();
    accountPulls.pullNextBatch();
  };

  const handleConnectivity = isConnected => {
    hasConnection = isConnected;
    enginesByUserId.forEach(engine => engine.updateStatus({hasConnection}));
    if (hasConnection) {
      resumeSynchronisation();
      accountPulls.pullAll();
    }
  };

  const openDevice = async () => {
    const localDatabase = await openLocalDatabase(platformServices.database);
    subscribeToQuery(localDatabase, countPendingFailures, {
      onResult: updateFailureCount,
    });
    accountPulls.startPulls();
    return {
      localDatabase,
      platformServices,
      canSend,
      pullMutex: new Mutex(),
      applyRetention: createRetention({database: localDatabase, files}),
      sender: createOutboxSender({
        database: localDatabase,
        getAuthor: id => (canSend(id) ? enginesByUserId.get(id) : null),
        isAccountOpen: id => enginesByUserId.has(id),
        onDependencyWait: () => escalateUnsendableFailures(),
        onResponse: () => getActiveEngine()?.pullChanges(),
        onAttempt: updateSendErrors,
      }),
      subscriptions: [
        network.subscribeToForeground(handleForeground),
        network.subscribeToConnectivity(handleConnectivity),
      ],
    };
  };

  const getDevice = () =>
    openingMutex.runExclusive(async () => {
      device ??= await openDevice();
      return device;
    });

  // A review that fails is repeated after the next pull.
  const escalateUnsendableFailures = enrolledEngine =>
    reviewMutex.runExclusive(
      () =>
        device &&
        reviewUnsendableEntries(device.localDatabase, {
          enginesByUserId,
          reporterEngine: getActiveEngine() ?? enrolledEngine,
        }).catch(() => {}),
    );

  // A demoted user must not read a shared scope that their colleagues' pulls keep current.
  const saveColleagueRoles = ({changes}, userId) =>
    Promise.all(
      changes
        .filter(
          ({entity, id, record}) =>
            entity === 'user' && record && id !== userId,
        )
        .map(({id, record: {role, teamIds}}) =>
          enginesByUserId.get(id)?.saveUser({role, teamIds}),
        ),
    );

  const handlePage = async (page, engine) => {
    const {userId} = engine.database;
    // After a server restore, the first page of the full pull requeues the retained records.
    if (page.fullPullRowCount !== null) {
      device.sender.sendPendingItems();
    }
    // Retention follows a pull, which requeues whatever a restored server lacks before it could expire.
    await Promise.all([
      device.applyRetention(page),
      saveColleagueRoles(page, userId),
      // The pull has proved that this user's session is valid.
      escalateUnsendableFailures(isEnrolled(userId) ? engine : null),
    ]);
  };

  return {
    escalateUnsendableFailures,
    pullAccounts: accountPulls.pullAll,

    /** The user's outbox is sent from now on, whoever is active. */
    async openEngine(account) {
      const engine = await openSyncEngine(account, await getDevice());
      engine.updateStatus({hasConnection});
      engine.subscribeToPages(page => handlePage(page, engine));
      enginesByUserId.set(account.userId, engine);
      device.sender.startSending();
      return engine;
    },

    /** Calls `listener(count)` with the number of pending failures of all users, once it is known and on each change. */
    subscribeToUnsentFailures(listener) {
      if (failureCount !== null) {
        listener(failureCount);
      }
      return failureListeners.addListener(listener);
    },

    listUserIdsWithUnsentWork: async () =>
      listPendingAuthorIds((await getDevice()).localDatabase),

    /** Sends every open account's outbox and pulls every signed-in user. Resolves to the first error, or null. */
    async synchroniseDevice() {
      const recordError = await device?.sender.sendRecords();
      const errors = await Promise.all([
        getActiveEngine()?.pullChanges(),
        accountPulls.pullAll(),
        device?.sender.uploadFiles(),
      ]);
      // A pull may have queued a fallback issue or a replay.
      const lastRecordError =
        recordError ?? (await device?.sender.sendRecords());
      return [lastRecordError, ...errors].find(Boolean) ?? null;
    },

    /** Reports, as the active user, the findings in the `{authorId, draftKey}` draft of another user. */
    reportForeignDraft: draft => escalateDraft(draft, getActiveEngine()),

    stopEngines() {
      device?.subscriptions.forEach(unsubscribe => unsubscribe());
      device?.sender.stopSending();
      accountPulls.stopPulls();
      enginesByUserId.forEach(engine => engine.stopReplication());
    },
  };
};
