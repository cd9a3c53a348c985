import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ProgressBar from '@components/States/ProgressBar';
import {useSyncState} from '@utils/Hooks/useSyncState';
import Banner from './Banner';

/** The strip under a screen's header that says when its data may not be current. */
const ConnectionBanner = () => {
  const {t} = useTranslation();
  const {name, icon, lastSync, fullPull, pendingWork} = useSyncState();

  if (name === 'downloading' && fullPull) {
    const message = t('connection.downloading');
    return (
      <>
        <Banner icon={icon} message={message} style={styles.strip} />
        <ProgressBar
          label={message}
          fraction={fullPull.receivedCount / fullPull.totalCount}
        />
      </>
    );
  }
  if (name !== 'offline' && name !== 'stale') {
    return null;
  }
  const sentences = [
    t(`connection.${name}`),
    pendingWork && t('connection.willSendLater', {pendingWork}),
    lastSync,
  ];
  return (
    <Banner
      tone="warning"
      icon={icon}
      message={sentences.filter(Boolean).join(' ')}
      style={styles.strip}
    />
  );
};

export default ConnectionBanner;

const styles = StyleSheet.create({strip: {borderRadius: 0}});
