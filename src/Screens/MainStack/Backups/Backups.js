import {useTranslation} from 'react-i18next';
import {
  useGetBackupStatusQuery,
  useRequestBackupMutation,
} from '@api/backupsApi';
import ActionButton from '@components/Buttons/ActionButton';
import DetailRow from '@components/Cards/DetailRow';
import SectionCard from '@components/Cards/SectionCard';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import EmptyState from '@components/States/EmptyState';
import PendingScreen from '@components/States/PendingScreen';
import {useToast} from '@providers/ToastProvider';
import {formatDateTime} from '@utils/dates';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import BackupRunsCard from './BackupRunsCard';

const POLLING_INTERVAL_MS = 5000;
const ICONS_BY_STATE = {
  not_configured: {icon: 'cloud-off-outline', fill: 'danger'},
  awaiting_first: {icon: 'cloud-clock-outline', fill: 'primary'},
  current: {icon: 'cloud-check-outline', fill: 'success'},
  incomplete: {icon: 'image-off-outline', fill: 'overdue'},
  late: {icon: 'cloud-alert-outline', fill: 'overdue'},
};

const isUnfinished = run => ['queued', 'running'].includes(run.status);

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
  const {state, lastSuccessAt, nextBackupAt, recentRuns} = status;
  const isConfigured = state !== 'not_configured';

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
      <ScrollContent onRefresh={refetch}>
        <EmptyState
          {...ICONS_BY_STATE[state]}
          title={t(`backups.states.${state}.title`)}
          message={t(`backups.states.${state}.message`)}
        />
        {isConfigured && (
          <SectionCard>
            <DetailRow
              label={t('backups.lastSuccess')}
              value={
                lastSuccessAt
                  ? formatDateTime(lastSuccessAt)
                  : t('backups.noSuccess')
              }
              valueColor={state === 'late' ? 'danger' : undefined}
            />
            <DetailRow
              label={t('backups.next')}
              value={formatDateTime(nextBackupAt)}
            />
          </SectionCard>
        )}
        {recentRuns.length > 0 && <BackupRunsCard runs={recentRuns} />}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default Backups;
