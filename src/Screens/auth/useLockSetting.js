import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useUpdateProfileMutation} from '@api/authApi';
import {
  usePlatformServices,
  useSessionManager,
} from '@providers/RuntimeContext';
import {useToast} from '@providers/ToastProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';

/** Returns `[isLockEnabled, setLockEnabled]`. Enabling takes effect only after a successful prompt. */
export const useLockSetting = () => {
  const {t} = useTranslation();
  const {biometrics} = usePlatformServices();
  const {saveLockSetting} = useSessionManager();
  const {showNotice} = useToast();
  const [updateProfile] = useUpdateProfileMutation();
  const lockSetting = useSelector(state => state.session.lockSetting);

  const confirmBiometrics = async () => {
    const outcome = await biometrics.promptUser({
      message: t('biometrics.confirmPrompt'),
      cancelLabel: t('common.cancel'),
    });
    if (outcome !== 'succeeded' && outcome !== 'cancelled') {
      showNotice(t(`biometrics.problems.${outcome}`));
    }
    return outcome === 'succeeded';
  };

  const [setLockEnabled] = useAsyncAction(async isEnabled => {
    if (!isEnabled || (await confirmBiometrics())) {
      await saveLockSetting(isEnabled ? 'on' : 'off');
      // The server's copy is informative, so the setting also changes offline.
      updateProfile({biometricEnabled: isEnabled});
    }
  });

  return [lockSetting === 'on', setLockEnabled];
};
