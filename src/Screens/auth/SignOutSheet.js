import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import {useSessionManager} from '@providers/RuntimeContext';
import {selectIsShared} from '@redux/Slices/sessionSlice';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';

const SignOutSheet = sheetProps => {
  const {t} = useTranslation();
  const [endSession] = useAsyncAction(useSessionManager().endSession);
  const keyPrefix = useSelector(selectIsShared) ? 'sharedMode' : 'settings';
  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t(`${keyPrefix}.signOutTitle`)}
      message={t(`${keyPrefix}.signOutMessage`)}
      confirmLabel={t(`${keyPrefix}.signOut`)}
      onConfirmed={endSession}
    />
  );
};

export default SignOutSheet;
