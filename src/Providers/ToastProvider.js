import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {CONTROL_RADIUS, GAP, GUTTER} from '@constants/sizing';
import {describeError} from '@utils/describeError';
import {useStyles} from './ThemeProvider';

const MIN_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 60;
/** Above a tab bar, or a footer with one row of buttons. */
const MIN_BOTTOM_OFFSET = 88;

const ToastContext = createContext(null);

const ToastProvider = ({children}) => {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottom = Math.max(
    insets.bottom + MIN_BOTTOM_OFFSET,
    footerHeight + GAP,
  );
  const actions = useMemo(
    () => ({
      showSuccess: message => setToast({message, icon: 'check-circle'}),
      showNotice: message => setToast({message, icon: 'information'}),
      showError: error =>
        setToast({message: describeError(error), icon: 'alert-circle'}),
      setFooterHeight,
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = Math.max(
      MIN_DURATION_MS,
      toast.message.length * DURATION_PER_CHARACTER_MS,
    );
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && (
        <View style={[styles.overlay, {bottom}]}>
          <View role="status" style={styles.toast}>
            <Icon name={toast.icon} color="card" size={20} />
            <AppText variant="label" color="card" style={styles.message}>
              {toast.message}
            </AppText>
          </View>
        </View>
      )}
    </ToastContext>
  );
};

export default ToastProvider;

/** @returns {{showSuccess(message: string): void, showNotice(message: string): void, showError(error: object): void, setFooterHeight(height: number): void}} */
export const useToast = () => useContext(ToastContext);

const buildStyles = ({colors}) =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      left: GUTTER,
      right: GUTTER,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      maxWidth: '100%',
      paddingHorizontal: 16,
      paddingVertical: GAP,
      borderRadius: CONTROL_RADIUS,
      backgroundColor: colors.text,
    },
    message: {flexShrink: 1},
  });
