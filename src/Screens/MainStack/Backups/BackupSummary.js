import {useTranslation} from 'react-i18next';
import DetailRow from '@components/Cards/DetailRow';
import SectionCard from '@components/Cards/SectionCard';
import EmptyState from '@components/States/EmptyState';
import {formatDateTime} from '@utils/dates';

const ICONS_BY_STATE = {
  not_configured: {icon: 'cloud-off-outline', fill: 'danger'},
  awaiting_first: {icon: 'cloud-clock-outline', fill: 'primary'},
  current: {icon: 'cloud-check-outline', fill: 'success'},
  incomplete: {icon: 'image-off-outline', fill: 'overdue'},
  media_damaged: {icon: 'image-broken-variant', fill: 'overdue'},
  ledger_late: {icon: 'cloud-alert-outline', fill: 'overdue'},
  failed: {icon: 'cloud-alert-outline', fill: 'danger'},
  late: {icon: 'cloud-alert-outline', fill: 'overdue'},
};

const BackupSummary = ({status: {state, lastSuccessAt, nextBackupAt}}) => {
  const {t} = useTranslation();
  return (
    <>
      <EmptyState
        {...ICONS_BY_STATE[state]}
        title={t(`backups.states.${state}.title`)}
        message={t(`backups.states.${state}.message`)}
      />
      {state !== 'not_configured' && (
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
    </>
  );
};

export default BackupSummary;
