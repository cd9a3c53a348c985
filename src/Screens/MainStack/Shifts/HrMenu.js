import {useTranslation} from 'react-i18next';
import {
  useDeleteHrConnectionMutation,
  useTestHrConnectionMutation,
} from '@api/hrApi';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import MoreActionsButton from '@components/Buttons/MoreActionsButton';
import {useToast} from '@providers/ToastProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useSheet} from '@utils/Hooks/useSheet';

const HrMenu = ({connection, onReplace}) => {
  const {t} = useTranslation();
  const {showError, showNotice, showSuccess} = useToast();
  const menuSheet = useSheet();
  const deletionSheet = useSheet();
  const [testConnection] = useTestHrConnectionMutation();
  const [deleteConnection] = useDeleteHrConnectionMutation();

  const [runTest] = useAsyncAction(async () => {
    showNotice(t('hr.testing'));
    const {failureCode, shiftCount} = await testConnection().unwrap();
    return failureCode
      ? showError({code: failureCode})
      : showSuccess(t('hr.testPassed', {count: shiftCount}));
  });

  const [removeConnection] = useAsyncAction(async () => {
    await deleteConnection().unwrap();
    showSuccess(t('hr.disconnected'));
  });

  return (
    <>
      <MoreActionsButton onPress={menuSheet.openSheet} />
      <MenuSheet
        {...menuSheet.props}
        title={connection.host}
        actions={[
          {icon: 'connection', label: t('hr.test'), onPress: runTest},
          {icon: 'key-outline', label: t('hr.replace'), onPress: onReplace},
          {
            icon: 'link-variant-off',
            label: t('hr.disconnect'),
            isDestructive: true,
            onPress: deletionSheet.openSheet,
          },
        ]}
      />
      <ConfirmSheet
        {...deletionSheet.props}
        isDestructive
        title={t('hr.disconnectTitle', {host: connection.host})}
        message={t('hr.disconnectMessage')}
        confirmLabel={t('hr.disconnect')}
        onConfirmed={removeConnection}
      />
    </>
  );
};

export default HrMenu;
