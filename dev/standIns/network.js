import axios from 'axios';
import {getControls} from '../preview/controls';
import {subscribeToWindow} from './subscribeToWindow';

const CONNECTIVITY_EVENTS = ['online', 'offline', 'storage'];

const sendWithXhr = axios.getAdapter('xhr');

export const isOnline = () => navigator.onLine && !getControls().isAirplaneMode;

const subscribeToConnectivity = listener => {
  listener(isOnline());
  return subscribeToWindow(CONNECTIVITY_EVENTS, () => listener(isOnline()));
};

export const network = {
  subscribeToConnectivity,
  httpAdapter: config =>
    isOnline()
      ? sendWithXhr(config)
      : Promise.reject(new Error('Network Error')),
  subscribeToForeground: listener =>
    subscribeToWindow(
      ['visibilitychange'],
      () => !document.hidden && listener(),
    ),

  createWebSocket(url) {
    const socket = new WebSocket(url);
    socket.addEventListener(
      'close',
      subscribeToConnectivity(
        hasConnection => !hasConnection && socket.close(),
      ),
    );
    return socket;
  },
};
