import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Logo from '@components/Icons/Logo';
import {LockContext} from '@providers/LockContext';
import {useStyles} from '@providers/ThemeProvider';
import ToastProvider from '@providers/ToastProvider';
import Unlock from '@screens/auth/Unlock';
import {useBackgroundLock} from '@session/useBackgroundLock';

/** Covers `children` while the session is locked. They stay mounted, so no screen or typed text is lost. */
const LockGate = ({children}) => {
  const styles = useStyles(buildStyles);
  const {isLocked, lockSetting} = useSelector(state => state.session);
  const isInBackground = useBackgroundLock(lockSetting === 'on');

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hiddenContent]}>
        <LockContext value={isLocked}>{children}</LockContext>
      </View>
      {isLocked && (
        <View style={styles.overlay}>
          <ToastProvider>
            <Unlock />
          </ToastProvider>
        </View>
      )}
      {/* Without this, the content would show on return until the unlock screen has rendered. */}
      {isInBackground && !isLocked && (
        <View style={[styles.overlay, styles.centred]}>
          <Logo />
        </View>
      )}
    </>
  );
};

export default LockGate;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    content: {flex: 1},
    // `display: 'none'` would destroy the native views, and with them scroll positions and a signature.
    hiddenContent: {opacity: 0, pointerEvents: 'none'},
    // zIndex also covers the app's toast, which is a later sibling, so the unlock screen has its own.
    overlay: {
      position: 'absolute',
      inset: 0,
      zIndex: 1,
      backgroundColor: colors.page,
    },
    centred: {alignItems: 'center', justifyContent: 'center'},
  });
