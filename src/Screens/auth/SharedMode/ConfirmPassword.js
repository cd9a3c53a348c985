import {useTranslation} from 'react-i18next';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import {useSessionManager} from '@providers/RuntimeContext';
import PasswordPrompt from './PasswordPrompt';

/** Asks the unlocked `user` for their password. Without `onCancel`, closing it goes back. */
const ConfirmPassword = ({user, onCancel}) => {
  const {t} = useTranslation();
  const {confirmPassword} = useSessionManager();
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          leading="close"
          title={t('confirmPassword.title')}
          onLeadingPress={onCancel}
        />
      }>
      <PasswordPrompt
        user={user}
        message={t('confirmPassword.message')}
        onSubmit={confirmPassword}
      />
    </ScreenLayout>
  );
};

export default ConfirmPassword;
