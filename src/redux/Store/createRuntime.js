import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {serverApi} from '@api/serverApi';
import {preferencesSlice} from '@redux/Slices/preferencesSlice';
import {sessionSlice, setSession} from '@redux/Slices/sessionSlice';
import {createSessionManager} from '@session/sessionManager';
import {cancelUserNotifications} from '@utils/cancelUserNotifications';

/** Creates the Redux store and the session manager that feeds it. */
export const createRuntime = ({apiUrl, platformServices}) => {
  const sessionManager = createSessionManager({
    apiUrl,
    platformServices,
    onChange(session) {
      const previousUser = store.getState().session.user;
      store.dispatch(setSession(session));
      // Covers a session that ends on the lock screen, where no signed-in component is mounted.
      if (!session.user && (session.roster || !session.isLocked)) {
        cancelUserNotifications(platformServices.systemNotifications);
      }
      // Cached responses must not outlive the user or the role that was allowed to see them.
      if (
        previousUser &&
        (previousUser.id !== session.user?.id ||
          previousUser.role !== session.user.role)
      ) {
        store.dispatch(serverApi.util.resetApiState());
      }
    },
  });

  const store = configureStore({
    reducer: combineSlices(sessionSlice, preferencesSlice, serverApi),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {sessionManager, platformServices}},
      }).concat(serverApi.middleware),
  });

  return {store, sessionManager, platformServices};
};
