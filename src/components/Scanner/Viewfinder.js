import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsLocked} from '@providers/LockContext';
import {usePlatformServices} from '@providers/RuntimeContext';
import {useStyles} from '@providers/ThemeProvider';
import CameraNotice from './CameraNotice';
import LiveCamera from './LiveCamera';
import {useCameraPermission} from './useCameraPermission';

/**
 * Calls `onCode(code)` once each time a code comes into view. The camera is off while `isPaused`,
 * under another screen and behind the unlock screen. `style` must give it a size.
 */
const Viewfinder = ({hint, isPaused = false, onCode, style}) => {
  const {t} = useTranslation();
  const {permissions} = usePlatformServices();
  const styles = useStyles(buildStyles);
  const isGranted = useCameraPermission();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const [hasFailed, setHasFailed] = useState(false);

  const renderContent = () => {
    if (isGranted === false) {
      return (
        <CameraNotice
          title={t('identify.cameraDenied')}
          message={t('identify.cameraDeniedHint')}
          action={{
            label: t('common.openSettings'),
            onPress: permissions.openSettings,
          }}
        />
      );
    }
    if (hasFailed) {
      return (
        <CameraNotice
          title={t('scanner.cameraFailed')}
          message={t('scanner.cameraFailedHint')}
          action={{
            label: t('scanner.retry'),
            onPress: () => setHasFailed(false),
          }}
        />
      );
    }
    const isActive = isGranted && isFocused && !isLocked && !isPaused;
    return (
      isActive && (
        <LiveCamera
          hint={hint}
          onCode={onCode}
          onError={() => setHasFailed(true)}
        />
      )
    );
  };

  return <View style={[styles.viewfinder, style]}>{renderContent()}</View>;
};

export default Viewfinder;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    viewfinder: {overflow: 'hidden', backgroundColor: colors.photoBackdrop},
  });
