import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import SwitchRow from '@components/Forms/SwitchRow';
import {ROUTES} from '@constants/routeNames';
import {useSessionManager} from '@providers/RuntimeContext';
import {useAnnouncement} from '@utils/Hooks/useAnnouncement';
import AuthLink from '../AuthLink';
import PasswordPrompt from './PasswordPrompt';

const getMessageKey = ({sessionId}, hasPin) => {
  if (!sessionId) {
    return 'passwordUnlock.sessionEnded';
  }
  return hasPin ? 'passwordUnlock.message' : 'passwordUnlock.pinUnavailable';
};

const PasswordUnlock = ({user, hasPin, onUsePin}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {unlockWithPassword} = useSessionManager();
  const [resetsPin, setResetsPin] = useState(false);
  const message = t(getMessageKey(user, hasPin));
  useAnnouncement(message);

  return (
    <PasswordPrompt
      user={user}
      message={message}
      option={
        hasPin && (
          <SwitchRow
            label={t('passwordUnlock.resetPin')}
            hint={t('passwordUnlock.resetPinHint')}
            value={resetsPin}
            onChange={setResetsPin}
          />
        )
      }
      onSubmit={(password, {signal}) =>
        unlockWithPassword(password, {userId: user.id, resetsPin, signal})
      }>
      {hasPin && (
        <AuthLink label={t('passwordUnlock.usePin')} onPress={onUsePin} />
      )}
      <AuthLink
        label={t('signIn.forgotPassword')}
        onPress={() => navigation.navigate(ROUTES.RESET_PASSWORD, {email: ''})}
      />
    </PasswordPrompt>
  );
};

export default PasswordUnlock;
