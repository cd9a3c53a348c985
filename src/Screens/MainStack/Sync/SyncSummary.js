import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Banner from '@components/Banners/Banner';
import RecordCard from '@components/Cards/RecordCard';
import IconCircle from '@components/Icons/IconCircle';
import {GAP} from '@constants/sizing';
import {useSyncState} from '@utils/Hooks/useSyncState';
import BackgroundSendingBanner from './BackgroundSendingBanner';

// The offline and stale states have no card, because `ConnectionBanner` describes them.
const STATE_FILLS = {
  synced: 'success',
  refused: 'danger',
  failing: 'overdue',
  sending: 'primary',
  downloading: 'primary',
};

const SyncSummary = () => {
  const {t} = useTranslation();
  const {name, icon, lastSync, pendingWork, sendErrorCode} = useSyncState();
  const showsSendError =
    Boolean(pendingWork && sendErrorCode) && name !== 'offline';

  return (
    <View style={styles.summary}>
      {name in STATE_FILLS && (
        <RecordCard
          leading={
            <IconCircle icon={icon} fill={STATE_FILLS[name]} size={48} />
          }
          title={t(`sync.titles.${name}`)}
          // `lastSync` is the time of a pull, which would suggest that the pending work has arrived.
          subtitle={
            pendingWork ? t('connection.notYetSent', {pendingWork}) : lastSync
          }
        />
      )}
      {showsSendError && (
        <Banner
          isAnnounced
          tone="warning"
          message={t('sync.sendError', {context: sendErrorCode})}
        />
      )}
      {Boolean(pendingWork) && <BackgroundSendingBanner />}
    </View>
  );
};

export default SyncSummary;

const styles = StyleSheet.create({summary: {gap: GAP}});
