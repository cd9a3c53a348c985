import {v4 as generateUuid} from 'uuid';
import {createListenerSet} from '@utils/createListenerSet';

/** Receives pushes over Kitproof's own WebSocket, so it works only while the app is running. */
export const createPushService = () => {
  const handlers = createListenerSet();
  let unsubscribeFromSocket = null;

  const unregister = async () => {
    unsubscribeFromSocket?.();
    unsubscribeFromSocket = null;
  };

  return {
    /** Starts receiving from the signed-in user's socket, and resolves to this device's token. */
    async register({subscribeToMessages}) {
      unregister();
      const token = generateUuid();
      unsubscribeFromSocket = subscribeToMessages(
        ({type, tokens, notifications}) => {
          if (type === 'push' && tokens.includes(token)) {
            handlers.notifyListeners({notifications});
          }
        },
      );
      return token;
    },

    /** Calls `handler({notifications})` for each push. Returns a function that removes the handler. */
    onMessage: handlers.addListener,

    unregister,
  };
};
