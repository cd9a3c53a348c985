import {useTranslation} from 'react-i18next';
import {useGetHrConnectionQuery, useSyncHrConnectionMutation} from '@api/hrApi';
import ActionButton from '@components/Buttons/ActionButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import EmptyState from '@components/States/EmptyState';
import PendingScreen from '@components/States/PendingScreen';
import {useToast} from '@providers/ToastProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import HrConnectionCard from './HrConnectionCard';
import HrLastSync from './HrLastSync';
import HrMenu from './HrMenu';
import {SHIFT_ROUTES} from './routeNames';

const HrSync = ({navigation}) => {
  const {t} = useTranslation();
  const {showError, showSuccess} = useToast();
  const {data, error, refetch} = useGetHrConnectionQuery();
  const [syncConnection] = useSyncHrConnectionMutation();
  const title = t('routes.HrSync');

  const [runSync, isSyncing] = useAsyncAction(async () => {
    const {failureCode} = (await syncConnection().unwrap()).lastResult;
    return failureCode
      ? showError({code: failureCode})
      : showSuccess(t('hr.synced'));
  });

  if (!data) {
    return <PendingScreen title={title} error={error} onRetry={refetch} />;
  }
  const {connection} = data;
  const openForm = () =>
    navigation.navigate(SHIFT_ROUTES.HR_CONNECTION_FORM, {connection});

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={title}
          actions={
            connection && (
              <HrMenu connection={connection} onReplace={openForm} />
            )
          }
        />
      }
      footer={
        connection && (
          <ActionButton
            icon="sync"
            label={t('hr.syncNow')}
            isLoading={isSyncing}
            onPress={runSync}
          />
        )
      }>
      <ScrollContent onRefresh={refetch}>
        {connection ? (
          <>
            <HrLastSync connection={connection} />
            <HrConnectionCard connection={connection} onReplace={openForm} />
          </>
        ) : (
          <EmptyState
            icon="calendar-sync-outline"
            title={t('hr.empty')}
            message={t('hr.emptyHint')}
            action={{label: t('hr.connect'), onPress: openForm}}
          />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default HrSync;
