import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Keyboard, Platform} from 'react-native';
import {useSelector} from 'react-redux';
import {useSessionManager} from '@providers/RuntimeContext';
import ToastProvider from '@providers/ToastProvider';
import ChoosePin from '@screens/auth/SharedMode/ChoosePin';
import ConfirmPassword from '@screens/auth/SharedMode/ConfirmPassword';
import Unlock from '@screens/auth/Unlock';
import RosterStack from './RosterStack';
import ThemedNavigationContainer from './ThemedNavigationContainer';

/**
 * Keeps Android's back button from navigating the screens behind the lock. The enclosing
 * container subscribes later and so is asked first, which lets it go back within its own stack.
 */
const useBackButtonFallback = onBack => {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
};

const CurrentLockScreen = () => {
  const {cancelPasswordRequest} = useSessionManager();
  const {user, isLocked, roster, isPasswordRequested} = useSelector(
    state => state.session,
  );
  useEffect(() => Keyboard.dismiss(), []);
  useBackButtonFallback(() =>
    isPasswordRequested ? cancelPasswordRequest() : BackHandler.exitApp(),
  );

  if (isLocked) {
    return roster ? <RosterStack /> : <Unlock />;
  }
  return isPasswordRequested ? (
    <ConfirmPassword user={user} onCancel={cancelPasswordRequest} />
  ) : (
    <ChoosePin user={user} />
  );
};

const LockScreens = () => (
  <ToastProvider>
    <ThemedNavigationContainer>
      <CurrentLockScreen />
    </ThemedNavigationContainer>
  </ToastProvider>
);

export default LockScreens;
