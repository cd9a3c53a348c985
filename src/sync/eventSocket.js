import {createTimer} from '@utils/createTimer';
import {computeBackoffMs} from './backoff';

const HEARTBEAT_INTERVAL_MS = 25000;
const RESPONSE_TIMEOUT_MS = 10000;
const UNAUTHORISED_CLOSE_CODE = 4401;

/** A WebSocket to `/ws` that reconnects. `onClose` is called whenever a connection or an attempt ends. */
export const createEventSocket = ({
  network,
  httpClient,
  onMessage,
  onClose,
}) => {
  let socket = null;
  let isEnabled = false;
  let failureCount = 0;

  const closeSocket = () => {
    [reconnectTimer, heartbeatTimer, responseTimer].forEach(timer =>
      timer.cancelCall(),
    );
    if (socket) {
      Object.assign(socket, {onopen: null, onmessage: null, onclose: null});
      socket.close();
      socket = null;
    }
  };

  const handleClose = ({code} = {}) => {
    closeSocket();
    failureCount += 1;
    reconnectTimer.scheduleCall(computeBackoffMs(failureCount));
    onClose();
    if (code === UNAUTHORISED_CLOSE_CODE) {
      // If the refresh fails, the next attempt closes with the same code and repeats it.
      httpClient.refreshAccessToken().catch(() => {});
    }
  };

  const handleMessage = ({data}) => {
    const message = JSON.parse(data);
    if (message.type === 'ready' || message.type === 'pong') {
      failureCount = 0;
      responseTimer.cancelCall();
      heartbeatTimer.scheduleCall(HEARTBEAT_INTERVAL_MS);
    }
    onMessage(message);
  };

  const openSocket = () => {
    if (!isEnabled || socket) {
      return;
    }
    socket = network.createWebSocket(
      `${httpClient.apiUrl.replace(/^http/, 'ws')}/ws`,
    );
    socket.onopen = () =>
      socket.send(JSON.stringify({token: httpClient.getAccessToken()}));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    responseTimer.scheduleCall(RESPONSE_TIMEOUT_MS);
  };

  const reconnectTimer = createTimer(openSocket);
  const responseTimer = createTimer(handleClose);
  const heartbeatTimer = createTimer(() => {
    socket.send(JSON.stringify({type: 'ping'}));
    responseTimer.scheduleCall(RESPONSE_TIMEOUT_MS);
  });

  return {
    /** Connects at once if the socket is started and waiting to reconnect. */
    openSocket,
    startSocket() {
      isEnabled = true;
      closeSocket();
      openSocket();
    },
    stopSocket() {
      isEnabled = false;
      closeSocket();
    },
  };
};
