import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import SwitchRow from '@components/Forms/SwitchRow';
import IconCircle from '@components/Icons/IconCircle';
import {useSessionManager} from '@providers/RuntimeContext';
import {selectIsShared} from '@redux/Slices/sessionSlice';
import {useBiometricSensor} from '@screens/auth/useBiometricSensor';
import {useLockSetting} from '@screens/auth/useLockSetting';
import {SETTINGS_ROUTES} from './routeNames';

const BiometricLockRow = () => {
  const {t} = useTranslation();
  const {status = 'available', name, icon} = useBiometricSensor();
  const [isLockEnabled, setLockEnabled] = useLockSetting();
  return (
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
  );
};

const SecurityCard = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {requestPassword} = useSessionManager();
  const isShared = useSelector(selectIsShared);

  // Otherwise whoever finds the device unlocked could take over the account.
  const openPinForm = async () => {
    if (await requestPassword()) {
      navigation.navigate(SETTINGS_ROUTES.PIN_FORM);
    }
  };

  return (
    <SectionCard title={t('settings.security')}>
      {isShared ? (
        <ListRow
          leading={<IconCircle icon="dialpad" />}
          title={t('pin.change')}
          subtitle={t('pin.changeHint')}
          onPress={openPinForm}
        />
      ) : (
        <BiometricLockRow />
      )}
      <ListRow
        leading={<IconCircle icon="key-outline" />}
        title={t('changePassword.title')}
        onPress={() => navigation.navigate(SETTINGS_ROUTES.PASSWORD_FORM)}
      />
    </SectionCard>
  );
};

export default SecurityCard;
