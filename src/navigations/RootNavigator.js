import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import AccountProvider from '@providers/AccountProvider';
import {useSessionManager} from '@providers/RuntimeContext';
import ToastProvider from '@providers/ToastProvider';
import {loadPreferences} from '@redux/Slices/preferencesSlice';
import {useThrowInRender} from '@utils/Hooks/useThrowInRender';
import LinkOpener from './LinkOpener';
import LockGate from './LockGate';
import SignedInStack from './SignedInStack';
import ThemedNavigationContainer from './ThemedNavigationContainer';
import {usePendingLink} from './usePendingLink';

// Metro defers a `require` until its first use; a default import would load at launch.
const BiometricOptIn = require('@screens/auth/BiometricOptIn').default;
const ReplaceTemporaryPassword =
  require('@screens/auth/ReplaceTemporaryPassword').default;
const SignedOutStack = require('./SignedOutStack').default;

const RootNavigator = () => {
  const dispatch = useDispatch();
  const sessionManager = useSessionManager();
  const throwInRender = useThrowInRender();
  const {isRestored, user, isLocked, lockSetting} = useSelector(
    state => state.session,
  );
  const [pendingUrl, clearPendingUrl] = usePendingLink();

  useEffect(() => {
    Promise.all([
      dispatch(loadPreferences()),
      sessionManager.restoreSession(),
    ]).catch(throwInRender);
  }, [dispatch, sessionManager, throwInRender]);

  const renderScreens = () => {
    if (!user) {
      return !isLocked && <SignedOutStack pendingUrl={pendingUrl} />;
    }
    if (user.mustChangePassword) {
      return <ReplaceTemporaryPassword />;
    }
    if (lockSetting === 'offered') {
      return <BiometricOptIn />;
    }
    return (
      <AccountProvider user={user}>
        <SignedInStack>
          {pendingUrl && !isLocked && (
            <LinkOpener url={pendingUrl} onOpened={clearPendingUrl} />
          )}
        </SignedInStack>
      </AccountProvider>
    );
  };

  return (
    <LockGate>
      {isRestored && (
        // The key discards a user's screens, navigation state and toast when they leave.
        <ToastProvider key={user?.id}>
          <ThemedNavigationContainer>
            {renderScreens()}
          </ThemedNavigationContainer>
        </ToastProvider>
      )}
    </LockGate>
  );
};

export default RootNavigator;
