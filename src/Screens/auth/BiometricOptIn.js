import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import AuthLayout from './AuthLayout';
import {useBiometricSensor} from './useBiometricSensor';
import {useLockSetting} from './useLockSetting';

const BiometricOptIn = () => {
  const {t} = useTranslation();
  const {name, icon} = useBiometricSensor();
  const [, setLockEnabled] = useLockSetting();

  return (
    <AuthLayout
      icon={icon}
      title={t('biometrics.optInTitle', {name})}
      message={t('biometrics.optInMessage')}>
      <Banner
        icon="account-multiple-outline"
        message={t('biometrics.sharedDevice')}
      />
      <ActionButton
        label={t('biometrics.use', {name})}
        onPress={() => setLockEnabled(true)}
      />
      <ActionButton
        variant="secondary"
        label={t('biometrics.decline')}
        onPress={() => setLockEnabled(false)}
      />
    </AuthLayout>
  );
};

export default BiometricOptIn;
