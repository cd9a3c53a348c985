import i18n from '@translations/i18n';
import {formatDate, formatTime} from '@utils/dates';

const formatInstant = instant =>
  `${formatDate(instant)}, ${formatTime(instant)}`;

export const describeLostPeriod = ({backupStartedAt, restoredAt}) =>
  i18n.t('backups.restore.lostPeriod', {
    start: formatInstant(backupStartedAt),
    end: formatInstant(restoredAt),
  });
