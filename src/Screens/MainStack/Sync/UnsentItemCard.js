import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import StatusBadge from '@components/Badges/StatusBadge';
import Card from '@components/Cards/Card';
import ListRow from '@components/Cards/ListRow';
import TextRow from '@components/Cards/TextRow';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import ProgressBar from '@components/States/ProgressBar';
import {useSyncStatus} from '@providers/AccountContext';
import {formatDateTime} from '@utils/dates';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {joinDetails, joinLines} from '@utils/text';
import RefusalActions from './RefusalActions';

const STATE_BADGES = {
  waiting: {fill: 'due', icon: 'clock-outline'},
  sending: {fill: 'primary', icon: 'cloud-upload-outline'},
  refused: {fill: 'danger', icon: 'alert-circle-outline'},
};

const UnsentItemCard = ({item}) => {
  const {t} = useTranslation();
  const asset = useLocalRecord('asset', item.assetId);
  const uploadFraction = useSyncStatus(({upload}) =>
    upload?.key === item.id ? upload.fraction : null,
  );
  const isRefused = item.state === 'refused';
  const activeState = uploadFraction === null ? 'waiting' : 'sending';
  const state = isRefused ? 'refused' : activeState;
  const title = t(`sync.kinds.${item.kind}`, {
    context: item.isBlocking ? 'blocking' : undefined,
  });

  return (
    <Card isDanger={isRefused} style={styles.card}>
      <ListRow
        leading={<AssetThumbnail asset={asset} mediaKey={item.mediaKey} />}
        title={title}
        subtitle={joinLines(
          joinDetails(asset?.name, asset?.assetTag),
          formatDateTime(item.createdAtMs),
        )}
        badge={
          <StatusBadge
            {...STATE_BADGES[state]}
            label={t(`sync.states.${state}`)}
          />
        }
      />
      {state === 'sending' && (
        <ProgressBar label={title} fraction={uploadFraction} />
      )}
      {item.noteKey && <TextRow text={t(item.noteKey)} />}
      {isRefused && (
        <RefusalActions
          item={item}
          description={joinDetails(title, asset?.name)}
        />
      )}
    </Card>
  );
};

export default UnsentItemCard;

const styles = StyleSheet.create({card: {gap: 0, paddingVertical: 4}});
