import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import SwitchRow from '@components/Forms/SwitchRow';
import IconCircle from '@components/Icons/IconCircle';
import {useBiometricSensor} from '@screens/auth/useBiometricSensor';
import {useLockSetting} from '@screens/auth/useLockSetting';
import {SETTINGS_ROUTES} from './routeNames';

const SecurityCard = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status = 'available', name, icon} = useBiometricSensor();
  const [isLockEnabled, setLockEnabled] = useLockSetting();

  return (
    <SectionCard title={t('settings.security')}>
      <SwitchRow
        leading={<IconCircle icon={icon} />}
        label={t('settings.lock', {name})}
        hint={t(
          status === 'available'
            ? 'settings.lockHint'
            : `settings.sensorProblems.${status}`,
        )}
        value={isLockEnabled}
        onChange={setLockEnabled}
      />
      <ListRow
        leading={<IconCircle icon="key-outline" />}
        title={t('changePassword.title')}
        onPress={() => navigation.navigate(SETTINGS_ROUTES.PASSWORD_FORM)}
      />
    </SectionCard>
  );
};

export default SecurityCard;
