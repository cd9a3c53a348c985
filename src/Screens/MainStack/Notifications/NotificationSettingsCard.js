import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSaveMutedKindsMutation} from '@api/notificationsApi';
import Banner from '@components/Banners/Banner';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import SwitchRow from '@components/Forms/SwitchRow';
import IconCircle from '@components/Icons/IconCircle';
import {GAP} from '@constants/sizing';
import {usePlatformServices} from '@providers/RuntimeContext';
import {useToast} from '@providers/ToastProvider';
import {listMutedKinds} from '@sync/queries/notifications';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useSystemSetting} from '@utils/Hooks/useSystemSetting';
import {NOTIFICATION_KIND_STYLES} from './notificationKinds';

const NotificationSettingsCard = () => {
  const {t} = useTranslation();
  const {permissions, systemNotifications} = usePlatformServices();
  const {showError} = useToast();
  const isPermissionDenied =
    useSystemSetting(systemNotifications.hasPermission) === false;
  const storedKinds = useLocalQuery(listMutedKinds) ?? [];
  const [saveMutedKinds, request] = useSaveMutedKindsMutation();
  const mutedKinds = request.isLoading ? request.originalArgs : storedKinds;

  const setKindEnabled = (kind, isEnabled) =>
    saveMutedKinds(
      isEnabled
        ? mutedKinds.filter(other => other !== kind)
        : [...mutedKinds, kind],
    )
      .unwrap()
      .catch(showError);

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
      {Object.entries(NOTIFICATION_KIND_STYLES).map(([kind, iconProps]) => (
        <SwitchRow
          key={kind}
          leading={<IconCircle {...iconProps} />}
          label={t(`notificationSettings.kinds.${kind}.label`)}
          hint={t(`notificationSettings.kinds.${kind}.hint`)}
          value={!mutedKinds.includes(kind)}
          onChange={isEnabled => setKindEnabled(kind, isEnabled)}
        />
      ))}
      <TextRow text={t('notificationSettings.hint')} />
    </SectionCard>
  );
};

export default NotificationSettingsCard;

const styles = StyleSheet.create({banner: {marginVertical: GAP}});
