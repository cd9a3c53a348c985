import {useSyncStatus} from '@providers/AccountContext';
import {getOutboxSummary, listForeignFailures} from '@sync/queries/outbox';
import {isOffline} from '@sync/syncEngine';
import i18n from '@translations/i18n';
import {formatDay, formatTime} from '@utils/dates';
import {useLocalQuery} from './useLocalQuery';

const STATE_ICONS = {
  offline: 'cloud-off-outline',
  downloading: 'cloud-download-outline',
  stale: 'cloud-clock-outline',
  refused: 'cloud-alert-outline',
  failing: 'cloud-alert-outline',
  sending: 'cloud-upload-outline',
  synced: 'cloud-check-outline',
};

/** "1 check, 1 loan and 2 photos" */
export const describePendingWork = countsByKind => {
  const phrases = Object.entries(countsByKind).map(([kind, count]) =>
    i18n.t(`outboxKinds.${kind}`, {count}),
  );
  const lastPhrase = phrases.pop();
  return phrases.length > 0
    ? i18n.t('common.listWithAnd', {start: phrases.join(', '), end: lastPhrase})
    : lastPhrase;
};

const describeLastSync = ({lastSyncedAt}) =>
  lastSyncedAt
    ? i18n.t('connection.lastSynced', {
        day: formatDay(lastSyncedAt),
        time: formatTime(lastSyncedAt),
      })
    : i18n.t('connection.neverSynced');

const getPullStateName = status => {
  if (isOffline(status)) {
    return 'offline';
  }
  if (!status.pullErrorCode && (status.fullPull || !status.lastSyncedAt)) {
    return 'downloading';
  }
  return status.pullErrorCode || status.isPullSlow ? 'stale' : null;
};

/** The device's sync state. `name` is the first key of STATE_ICONS that applies. */
export const useSyncState = () => {
  const pullStateName = useSyncStatus(getPullStateName);
  const lastSync = useSyncStatus(describeLastSync);
  const fullPull = useSyncStatus(status => status.fullPull);
  const sendErrorCode = useSyncStatus(status => status.sendErrorCode);
  const {pendingCountsByKind = {}, refusedCount = 0} =
    useLocalQuery(getOutboxSummary) ?? {};
  const foreignFailureCount = useLocalQuery(listForeignFailures)?.length;
  const pendingWork = describePendingWork({
    ...pendingCountsByKind,
    ...(foreignFailureCount > 0 && {foreignFailure: foreignFailureCount}),
  });
  const name = [
    pullStateName,
    refusedCount > 0 && 'refused',
    pendingWork && sendErrorCode && 'failing',
    pendingWork && 'sending',
    'synced',
  ].find(Boolean);

  return {
    name,
    icon: STATE_ICONS[name],
    lastSync,
    fullPull,
    pendingWork,
    refusedCount,
    sendErrorCode,
  };
};
