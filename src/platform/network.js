import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

export const createNetwork = ({apiUrl}) => {
  // NetInfo's default reachability URL belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response =>
      response.headers.get('Content-Type') === 'application/json',
  });

  return {
    httpAdapter: 'xhr',
    createWebSocket: url => new WebSocket(url),

    /** Calls `listener(isOnline)` with the current state and on each change. */
    subscribeToConnectivity: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),

    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener(
        'change',
        state => state === 'active' && listener(),
      );
      return () => subscription.remove();
    },
  };
};
