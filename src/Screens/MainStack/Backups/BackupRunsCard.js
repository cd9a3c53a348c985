import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/Badges/StatusBadge';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import {formatDateTime} from '@utils/dates';

const BADGES_BY_STATUS = {
  queued: {fill: 'neutral', icon: 'clock-outline'},
  running: {fill: 'primary', icon: 'progress-upload'},
  succeeded: {fill: 'success', icon: 'check'},
  failed: {fill: 'danger', icon: 'close'},
};

const BackupRunsCard = ({runs}) => {
  const {t} = useTranslation();
  return (
    <SectionCard title={t('backups.recent')}>
      {runs.map(({id, status, startedAt}) => (
        <ListRow
          key={id}
          title={formatDateTime(startedAt)}
          badge={
            <StatusBadge
              {...BADGES_BY_STATUS[status]}
              label={t(`backups.runStatuses.${status}`)}
            />
          }
        />
      ))}
    </SectionCard>
  );
};

export default BackupRunsCard;
