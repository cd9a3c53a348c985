import {getCurrentTime} from '@utils/clock';
import {createListenerSet} from '@utils/createListenerSet';
import {createTimer} from '@utils/createTimer';
import {createEventSocket} from './eventSocket';
import {createRetryingJob} from './retryingJob';

const POLL_INTERVAL_MS = 30000;
// On a weak signal a request hangs long before it fails, and the data may be stale meanwhile.
const SLOW_PULL_MS = 4000;
// One change reaches every device at once, so their pulls are spread over this window.
const EVENT_PULL_WINDOW_MS = 1500;

/** Keeps the working set current: pulls after socket events, and polls while the socket is down. */
export const createReplicator = ({
  pullPage,
  httpClient,
  network,
  updateStatus,
}) => {
  const pageListeners = createListenerSet();
  const messageListeners = createListenerSet();
  let fullPull = null;
  let lastServerVersion = null;
  let isReplicating = false;

  const handlePage = page => {
    if (page.fullPullRowCount !== null) {
      fullPull = {receivedCount: 0, totalCount: page.fullPullRowCount};
    }
    fullPull =
      fullPull && page.hasMore
        ? {
            ...fullPull,
            receivedCount: fullPull.receivedCount + page.changes.length,
          }
        : null;
    updateStatus({
      fullPull,
      pullErrorCode: null,
      ...(!page.hasMore && {lastSyncedAt: getCurrentTime()}),
    });
    return Promise.all(pageListeners.notifyListeners(page));
  };

  const slowPullTimer = createTimer(() => updateStatus({isPullSlow: true}));
  const pullAllPages = async () => {
    slowPullTimer.scheduleCall(SLOW_PULL_MS);
    try {
      let page;
      do {
        page = await pullPage();
        await handlePage(page);
      } while (page.hasMore);
    } catch (error) {
      updateStatus({pullErrorCode: error.code ?? 'unknown'});
      throw error;
    } finally {
      slowPullTimer.cancelCall();
      updateStatus({isPullSlow: false});
    }
  };
  const pullJob = createRetryingJob(pullAllPages);
  const eventPullTimer = createTimer(pullJob.runJob);
  const pollTimer = createTimer(() => {
    pollTimer.scheduleCall(POLL_INTERVAL_MS);
    pullJob.runJob();
  });

  const startPolling = () => {
    if (!pollTimer.isPending()) {
      pollTimer.scheduleCall(POLL_INTERVAL_MS);
    }
  };

  const handleMessage = message => {
    if (message.type === 'ready') {
      pollTimer.cancelCall();
      pullJob.runJob();
    } else if (
      message.version !== lastServerVersion &&
      !eventPullTimer.isPending()
    ) {
      // A pong with a new version reveals events that were dropped.
      eventPullTimer.scheduleCall(Math.random() * EVENT_PULL_WINDOW_MS);
    }
    lastServerVersion = message.version;
    messageListeners.notifyListeners(message);
  };

  const socket = createEventSocket({
    network,
    httpClient,
    onMessage: handleMessage,
    onClose: startPolling,
  });

  return {
    /** Pulls once, also while replication is stopped, and rejects with the error. */
    pullAllPages,
    pullChanges: pullJob.runJob,
    isReplicating: () => isReplicating,
    openSocket: socket.openSocket,
    subscribeToPages: pageListeners.addListener,
    subscribeToMessages: messageListeners.addListener,
    startReplication() {
      isReplicating = true;
      pullJob.startJob();
      socket.startSocket();
      startPolling();
    },
    stopReplication() {
      isReplicating = false;
      pullJob.stopJob();
      socket.stopSocket();
      pollTimer.cancelCall();
      eventPullTimer.cancelCall();
    },
  };
};
