import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Logo from '@components/Icons/Logo';
import {LockContext} from '@providers/LockContext';
import {useSessionManager} from '@providers/RuntimeContext';
import {selectIsShared} from '@redux/Slices/sessionSlice';
import {useBackgroundLock} from '@session/useBackgroundLock';
import {useIdleTimeout} from '@session/useIdleTimeout';
import {reportUserActivity} from '@utils/userActivity';
import OverlayHost from './OverlayHost';

// Metro defers a `require` until its first use; a default import would load at launch.
const LockScreens = require('./LockScreens').default;

// The capture phase sees every touch, also in a `Modal`. Returning false leaves the touch to its target.
const reportTouch = () => {
  reportUserActivity();
  return false;
};

/** Locks the session after its timeout, and covers `children` while it needs a PIN, a password or a biometric unlock. */
const LockGate = ({children}) => {
  const {lockSession} = useSessionManager();
  const {isLocked, lockSetting, needsPin, isPasswordRequested} = useSelector(
    state => state.session,
  );
  const isShared = useSelector(selectIsShared);
  const isInBackground = useBackgroundLock(isShared || lockSetting === 'on');
  const hasLockScreen = isLocked || needsPin || isPasswordRequested;
  useIdleTimeout(isShared && !isLocked, lockSession);
  // The session outlives these timeouts after a crash, and on Android when the user closes the app.
  useEffect(() => lockSession, [lockSession]);

  // Without this, the content would show on return until the lock screen has rendered.
  const backgroundCover = isInBackground && (
    <View style={styles.centred}>
      <Logo />
    </View>
  );

  return (
    <OverlayHost
      overlay={hasLockScreen ? <LockScreens /> : backgroundCover}
      onStartShouldSetResponderCapture={reportTouch}>
      <LockContext value={hasLockScreen}>{children}</LockContext>
    </OverlayHost>
  );
};

export default LockGate;

const styles = StyleSheet.create({
  centred: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
