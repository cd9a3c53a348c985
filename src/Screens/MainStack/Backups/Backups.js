import {useTranslation} from 'react-i18next';
import {
  useGetBackupStatusQuery,
  useRequestBackupMutation,
} from '@api/backupsApi';
import ActionButton from '@components/Buttons/ActionButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import TwoColumns from '@components/Layout/TwoColumns';
import PendingScreen from '@components/States/PendingScreen';
import {useToast} from '@providers/ToastProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import BackupRunsCard from './BackupRunsCard';
import BackupSummary from './BackupSummary';
import RestoreCard from './RestoreCard';

const POLLING_INTERVAL_MS = 5000;

const isUnfinished = run => ['queued', 'running'].includes(run.status);

const renderRestore = restore => (
  <RestoreCard key={restore.id} restore={restore} />
);

const Backups = () => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const {
    data: status,
    error,
    refetch,
  } = useGetBackupStatusQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
  });
  const [requestBackup] = useRequestBackupMutation();
  const [submitRequest, isRequesting] = useAsyncAction(async () => {
    await requestBackup().unwrap();
    showSuccess(t('backups.requested'));
  });
  const title = t('routes.Backups');
  if (!status) {
    return <PendingScreen title={title} error={error} onRetry={refetch} />;
  }
  const {state, recentRuns, restores} = status;
  const isConfigured = state !== 'not_configured';
  const hasRuns = recentRuns.length > 0;
  const summary = <BackupSummary status={status} />;

  return (
    <ScreenLayout
      header={<ScreenHeader title={title} />}
      footer={
        isConfigured && (
          <ActionButton
            label={t('backups.request')}
            icon="cloud-upload-outline"
            isLoading={isRequesting}
            disabledReason={
              recentRuns.some(isUnfinished) && t('backups.inProgress')
            }
            onPress={submitRequest}
          />
        )
      }>
      <ScrollContent isWide={hasRuns} onRefresh={refetch}>
        {restores.filter(restore => !restore.isAcknowledged).map(renderRestore)}
        {hasRuns ? (
          <TwoColumns
            start={summary}
            end={<BackupRunsCard runs={recentRuns} />}
          />
        ) : (
          summary
        )}
        {restores.filter(restore => restore.isAcknowledged).map(renderRestore)}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default Backups;
