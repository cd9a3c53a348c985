import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import {useSessionManager} from '@providers/RuntimeContext';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';

const SignOutSheet = sheetProps => {
  const {t} = useTranslation();
  const [endSession] = useAsyncAction(useSessionManager().endSession);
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
