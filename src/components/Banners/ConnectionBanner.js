import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ProgressBar from '@components/States/ProgressBar';
import {MAX_HEADER_FONT_SCALE} from '@constants/typography';
import {useSyncState} from '@utils/Hooks/useSyncState';
import Banner from './Banner';

const Strip = props => (
  <Banner
    {...props}
    maxMessageFontScale={MAX_HEADER_FONT_SCALE}
    style={styles.strip}
  />
);

/** The strip under a screen's header that says when its data may not be current. */
const ConnectionBanner = () => {
  const {t} = useTranslation();
  const {name, icon, lastSync, fullPull, pendingWork} = useSyncState();

  if (name === 'downloading' && fullPull) {
    const message = t('connection.downloading');
    return (
      <>
        <Strip icon={icon} message={message} />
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
    pendingWork && t('connection.notYetSent', {pendingWork}),
    lastSync,
  ];
  return (
    <Strip
      tone="warning"
      icon={icon}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
};

export default ConnectionBanner;

const styles = StyleSheet.create({strip: {borderRadius: 0}});
