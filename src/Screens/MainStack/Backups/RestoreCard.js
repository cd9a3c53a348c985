import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAcknowledgeRestoreMutation} from '@api/backupsApi';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import IconCircle from '@components/Icons/IconCircle';
import {GAP} from '@constants/sizing';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {describeLostPeriod} from './describeLostPeriod';

const OUTCOMES = [
  {key: 'kept', icon: 'shield-check-outline', fill: 'success'},
  {key: 'resent', icon: 'cellphone-arrow-down', fill: 'primary'},
  {key: 'lost', icon: 'pencil-outline', fill: 'overdue'},
];

const RestoreCard = ({restore}) => {
  const {t} = useTranslation();
  const {id, isAcknowledged, lostBlockedAssetNames} = restore;
  const [acknowledgeRestore] = useAcknowledgeRestoreMutation();
  const [submitAcknowledgement, isSubmitting] = useAsyncAction(() =>
    acknowledgeRestore(id).unwrap(),
  );

  return (
    <SectionCard title={t('backups.restore.title')}>
      <TextRow text={describeLostPeriod(restore)} />
      {lostBlockedAssetNames.length > 0 && (
        <View style={styles.row}>
          <Banner
            tone="danger"
            title={t('backups.restore.lostBlockedAssets', {
              count: lostBlockedAssetNames.length,
            })}
            message={lostBlockedAssetNames.join('\n')}
          />
        </View>
      )}
      {OUTCOMES.map(({key, icon, fill}) => (
        <ListRow
          key={key}
          leading={<IconCircle icon={icon} fill={fill} />}
          title={t(`backups.restore.${key}.title`)}
          subtitle={t(`backups.restore.${key}.message`)}
        />
      ))}
      {!isAcknowledged && (
        <View style={styles.row}>
          <ActionButton
            variant="secondary"
            icon="check"
            label={t('backups.restore.acknowledge')}
            isLoading={isSubmitting}
            onPress={submitAcknowledgement}
          />
        </View>
      )}
    </SectionCard>
  );
};

export default RestoreCard;

const styles = StyleSheet.create({row: {paddingVertical: GAP}});
