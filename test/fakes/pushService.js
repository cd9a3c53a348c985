import {createListenerSet} from '@utils/createListenerSet';

/** Records registrations, and lets a test emit a message. */
export const createFakePushService = () => {
  const handlers = createListenerSet();
  const registrations = [];
  return {
    registrations,
    async register() {
      const token = `push-token-${registrations.length + 1}`;
      registrations.push({token, isActive: true});
      return token;
    },
    onMessage: handlers.addListener,
    async unregister() {
      registrations.forEach(registration => {
        registration.isActive = false;
      });
    },
    emitMessage: message => Promise.all(handlers.notifyListeners(message)),
  };
};
