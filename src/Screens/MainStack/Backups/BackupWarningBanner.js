import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useGetBackupStatusQuery} from '@api/backupsApi';
import Banner from '@components/Banners/Banner';
import {useHasRole} from '@providers/AccountContext';
import {describeLostPeriod} from './describeLostPeriod';
import {BACKUPS_ROUTE} from './routeNames';

const POLLING_INTERVAL_MS = 15 * 60 * 1000;
const WARNING_STATES = [
  'not_configured',
  'late',
  'failed',
  'ledger_late',
  'incomplete',
  'media_damaged',
];

/** Renders only for an Admin, and only while the backups or a restore need attention. */
const BackupWarningBanner = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const {data: status} = useGetBackupStatusQuery(undefined, {
    skip: !isAdmin,
    pollingInterval: POLLING_INTERVAL_MS,
  });
  if (!isAdmin || !status) {
    return null;
  }
  const unreadRestores = status.restores.filter(
    restore => !restore.isAcknowledged,
  );
  const detailsAction = {
    label: t('backups.details'),
    onPress: () => navigation.navigate(BACKUPS_ROUTE),
  };

  return (
    <>
      {unreadRestores.map(restore => (
        <Banner
          key={restore.id}
          tone="warning"
          icon="backup-restore"
          title={t('backups.restore.title')}
          message={describeLostPeriod(restore)}
          action={detailsAction}
        />
      ))}
      {WARNING_STATES.includes(status.state) && (
        <Banner
          tone="warning"
          icon="cloud-alert-outline"
          title={t(`backups.states.${status.state}.title`)}
          action={detailsAction}
        />
      )}
    </>
  );
};

export default BackupWarningBanner;
