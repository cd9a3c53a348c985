import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useGetBackupStatusQuery} from '@api/backupsApi';
import Banner from '@components/Banners/Banner';
import {useHasRole} from '@providers/AccountContext';
import {BACKUPS_ROUTE} from './routeNames';

const POLLING_INTERVAL_MS = 15 * 60 * 1000;
const WARNING_STATES = ['not_configured', 'late', 'incomplete'];

/** Renders only for an Admin, and only while the backups need attention. */
const BackupWarningBanner = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const {data: status} = useGetBackupStatusQuery(undefined, {
    skip: !isAdmin,
    pollingInterval: POLLING_INTERVAL_MS,
  });
  if (!isAdmin || !WARNING_STATES.includes(status?.state)) {
    return null;
  }

  return (
    <Banner
      tone="warning"
      icon="cloud-alert-outline"
      title={t(`backups.states.${status.state}.title`)}
      action={{
        label: t('backups.details'),
        onPress: () => navigation.navigate(BACKUPS_ROUTE),
      }}
    />
  );
};

export default BackupWarningBanner;
