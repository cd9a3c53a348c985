import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSyncStatus} from '@providers/AccountContext';
import {getOutboxSummary} from '@sync/queries/outbox';
import {isOffline} from '@sync/syncEngine';
import {formatDay, formatTime} from '@utils/dates';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import Banner from './Banner';

/** "1 check, 1 loan and 2 photos" */
const describePendingWork = (t, countsByKind) => {
  const phrases = Object.entries(countsByKind).map(([kind, count]) =>
    t(`outboxKinds.${kind}`, {count}),
  );
  const lastPhrase = phrases.pop();
  return phrases.length > 0
    ? t('common.listWithAnd', {start: phrases.join(', '), end: lastPhrase})
    : lastPhrase;
};

const ConnectionBanner = () => {
  const {t} = useTranslation();
  const isDisconnected = useSyncStatus(isOffline);
  const lastSyncedAt = useSyncStatus(status => status.lastSyncedAt);
  const summary = useLocalQuery(getOutboxSummary);
  if (!isDisconnected || !summary) {
    return null;
  }
  const pendingWork = describePendingWork(t, summary.pendingCountsByKind);
  const lastSync = lastSyncedAt
    ? t('connection.lastSynced', {
        day: formatDay(lastSyncedAt),
        time: formatTime(lastSyncedAt),
      })
    : '';
  const detail = pendingWork
    ? t('connection.willSendLater', {pendingWork})
    : lastSync;

  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={t('connection.offline', {detail})}
      style={styles.strip}
    />
  );
};

export default ConnectionBanner;

const styles = StyleSheet.create({strip: {borderRadius: 0}});
