import {useTranslation} from 'react-i18next';
import IconButton from '@components/Buttons/IconButton';
import {useSyncEngine, useSyncStatus} from '@providers/AccountContext';
import {isOffline} from '@sync/syncEngine';

const SyncStatusButton = () => {
  const {t} = useTranslation();
  const {synchroniseNow} = useSyncEngine();
  const isDisconnected = useSyncStatus(isOffline);
  return (
    <IconButton
      icon={isDisconnected ? 'cloud-off-outline' : 'cloud-sync-outline'}
      color={isDisconnected ? 'secondaryText' : 'success'}
      label={t('connection.syncNow')}
      onPress={synchroniseNow}
    />
  );
};

export default SyncStatusButton;
