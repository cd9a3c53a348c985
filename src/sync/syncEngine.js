import {createListenerSet} from '@utils/createListenerSet';
import {rebuildMigratedAssets} from './assetRebuild';
import {getPullState} from './deltaPull';
import {openLocalDatabase} from './localDatabase';
import {createMediaStore} from './mediaStore';
import {createOutbox} from './outbox';
import {createReplicator} from './replicator';
import {createRetention} from './retention';

/**
 * One user's local data and its exchange with the server. The outbox starts at once;
 * replication runs only while the user is signed in.
 */
export const openSyncEngine = async ({
  userId,
  httpClient,
  platformServices,
}) => {
  const {files, network} = platformServices;
  const database = await openLocalDatabase(platformServices.database, userId);
  await rebuildMigratedAssets(database);
  const statusListeners = createListenerSet();
  let status = {
    hasConnection: true,
    pullErrorCode: null,
    /** The error of the outbox's last attempt, while that attempt must be repeated */
    sendErrorCode: null,
    isPullSlow: false,
    lastSyncedAt: (await getPullState(database)).lastSyncedAt ?? null,
    /** `{receivedCount, totalCount}` during a full pull */
    fullPull: null,
    /** `{key, fraction}` during an upload */
    upload: null,
  };

  const updateStatus = changes => {
    status = {...status, ...changes};
    statusListeners.notifyListeners(status);
  };

  const replicator = createReplicator({
    database,
    httpClient,
    network,
    updateStatus,
  });
  const outbox = createOutbox({
    database,
    httpClient,
    files,
    onResponse: replicator.pullChanges,
    onSendErrorChange: sendErrorCode =>
      sendErrorCode !== status.sendErrorCode && updateStatus({sendErrorCode}),
    onUploadProgress: upload => updateStatus({upload}),
  });

  // Runs after a pull, which requeues whatever a restored server lacks before it could expire.
  replicator.subscribeToPages(createRetention({database, files}));

  // After a server restore, the first page of the full pull requeues the retained records.
  replicator.subscribeToPages(({fullPullRowCount}) => {
    if (fullPullRowCount !== null) {
      outbox.sendPendingItems();
    }
  });

  /** Sends and pulls at once, without waiting for a backoff. Resolves to the pull's error, or null. */
  const synchroniseNow = () => {
    outbox.sendPendingItems();
    replicator.openSocket();
    return replicator.pullChanges();
  };

  outbox.startSending();
  const subscriptions = [
    network.subscribeToForeground(synchroniseNow),
    network.subscribeToConnectivity(hasConnection => {
      updateStatus({hasConnection});
      if (hasConnection) {
        synchroniseNow();
      }
    }),
  ];

  return {
    ...replicator,
    database,
    outbox,
    media: createMediaStore({database, httpClient, files}),
    synchroniseNow,
    getStatus: () => status,
    subscribeToStatus: statusListeners.addListener,
    stopEngine() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      replicator.stopReplication();
      outbox.stopSending();
    },
  };
};

export const isOffline = status =>
  !status.hasConnection || status.pullErrorCode === 'network_error';
