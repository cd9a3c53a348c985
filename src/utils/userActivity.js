import {createListenerSet} from './createListenerSet';

const listeners = createListenerSet();

/** Restarts the idle timeout of a shared device. Input that is not a touch, such as typing or a scan, must call it. */
export const reportUserActivity = () => {
  listeners.notifyListeners();
};

export const subscribeToUserActivity = listeners.addListener;
