import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ScreenLayout from '@components/Layout/ScreenLayout';
import AuthLink from '../AuthLink';
import PasswordUnlock from './PasswordUnlock';
import PinPad from './PinPad';
import SharedModeHeader from './SharedModeHeader';
import {usePinUnlock} from './usePinUnlock';
import {useRosterUsers} from './useRosterUsers';

/** Takes the PIN of the roster's user with `userId`, or their password. */
const UnlockUser = ({route, navigation}) => {
  const {t} = useTranslation();
  const {userId} = route.params;
  const user = useRosterUsers().find(({id}) => id === userId);
  const {remainingCount, errorMessage, submitPin} = usePinUnlock(userId);
  const [prefersPassword, setPrefersPassword] = useState(false);

  // A deactivation can remove the user while this screen is open.
  useEffect(() => {
    if (!user) {
      navigation.popToTop();
    }
  }, [navigation, user]);

  if (!user) {
    return null;
  }
  const hasPin = user.sessionId !== null && remainingCount !== 0;
  return (
    <ScreenLayout header={<SharedModeHeader />}>
      {hasPin && !prefersPassword ? (
        <PinPad
          user={user}
          message={t('pin.enter')}
          error={errorMessage}
          onSubmit={submitPin}>
          <AuthLink
            label={t('pin.usePassword')}
            onPress={() => setPrefersPassword(true)}
          />
        </PinPad>
      ) : (
        <PasswordUnlock
          user={user}
          hasPin={hasPin}
          onUsePin={() => setPrefersPassword(false)}
        />
      )}
    </ScreenLayout>
  );
};

export default UnlockUser;
