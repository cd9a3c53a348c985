import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import {useSessionManager} from '@providers/RuntimeContext';

const SignOutSheet = sheetProps => {
  const {t} = useTranslation();
  const {endSession} = useSessionManager();
  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('settings.signOutTitle')}
      message={t('settings.signOutMessage')}
      confirmLabel={t('settings.signOut')}
      onConfirmed={endSession}
    />
  );
};

export default SignOutSheet;
