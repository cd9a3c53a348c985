import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSaveKindSettingMutation} from '@api/notificationsApi';
import Banner from '@components/Banners/Banner';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import SwitchRow from '@components/Forms/SwitchRow';
import IconCircle from '@components/Icons/IconCircle';
import {GAP} from '@constants/sizing';
import {useHasRole} from '@providers/AccountContext';
import {usePlatformServices} from '@providers/RuntimeContext';
import {useToast} from '@providers/ToastProvider';
import {listMutedKinds} from '@sync/queries/notifications';
import {useFeatureUsage} from '@utils/Hooks/useFeatureUsage';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useSystemSetting} from '@utils/Hooks/useSystemSetting';
import {NOTIFICATION_KIND_STYLES} from './notificationKinds';

const KindSwitch = ({kind, isMuted}) => {
  const {t} = useTranslation();
  const {showError} = useToast();
  const [saveKindSetting, {isLoading, originalArgs}] =
    useSaveKindSettingMutation();
  return (
    <SwitchRow
      leading={<IconCircle {...NOTIFICATION_KIND_STYLES[kind]} />}
      label={t(`notificationSettings.kinds.${kind}.label`)}
      hint={t(`notificationSettings.kinds.${kind}.hint`)}
      value={!(isLoading ? originalArgs.isMuted : isMuted)}
      onChange={isEnabled =>
        saveKindSetting({kind, isMuted: !isEnabled}).unwrap().catch(showError)
      }
    />
  );
};

/** Omits the kinds that the user cannot receive. */
const useOfferedKinds = () => {
  const isSupervisor = useHasRole('supervisor');
  const {usesCertificates, usesQualifications} = useFeatureUsage();
  const isUnusedByKind = {
    expiry: !usesCertificates && !usesQualifications,
    weekly_summary: !isSupervisor,
  };
  return Object.keys(NOTIFICATION_KIND_STYLES).filter(
    kind => !isUnusedByKind[kind],
  );
};

const NotificationSettingsCard = () => {
  const {t} = useTranslation();
  const {permissions, systemNotifications} = usePlatformServices();
  const isPermissionDenied =
    useSystemSetting(systemNotifications.hasPermission) === false;
  const mutedKinds = useLocalQuery(listMutedKinds) ?? [];
  const kinds = useOfferedKinds();

  return (
    <SectionCard title={t('routes.NotificationList')}>
      {isPermissionDenied && (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          message={t('notificationSettings.denied')}
          action={{
            label: t('common.openSettings'),
            onPress: permissions.openSettings,
          }}
          style={styles.banner}
        />
      )}
      {kinds.map(kind => (
        <KindSwitch
          key={kind}
          kind={kind}
          isMuted={mutedKinds.includes(kind)}
        />
      ))}
      <TextRow text={t('notificationSettings.hint')} />
    </SectionCard>
  );
};

export default NotificationSettingsCard;

const styles = StyleSheet.create({banner: {marginVertical: GAP}});
