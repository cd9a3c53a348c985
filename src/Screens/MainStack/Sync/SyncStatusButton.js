import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import IconButton from '@components/Buttons/IconButton';
import {ROUTES} from '@constants/routeNames';
import {useSyncState} from '@utils/Hooks/useSyncState';

const STATE_COLORS = {
  synced: 'success',
  refused: 'danger',
  failing: 'danger',
  sending: 'link',
  downloading: 'link',
};

const SyncStatusButton = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name, icon, refusedCount} = useSyncState();
  return (
    <IconButton
      icon={icon}
      color={STATE_COLORS[name] ?? 'secondaryText'}
      badgeCount={refusedCount}
      label={`${t('routes.Sync')}: ${t(`sync.titles.${name}`)}`}
      onPress={() => navigation.navigate(ROUTES.SYNC)}
    />
  );
};

export default SyncStatusButton;
