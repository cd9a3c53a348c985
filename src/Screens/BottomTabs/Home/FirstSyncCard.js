import {useTranslation} from 'react-i18next';
import EmptyState from '@components/States/EmptyState';
import {ROUTES} from '@constants/routeNames';
import {useOpenRoute} from '@navigations/RouteTableContext';

/** Replaces Home's cards during the first pull, when their counts would be too low. */
const FirstSyncCard = () => {
  const {t} = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t('home.firstSync.title')}
      message={t('home.firstSync.message')}
      action={{
        label: t('home.firstSync.action'),
        variant: 'secondary',
        onPress: () => openRoute(ROUTES.ASSETS),
      }}
    />
  );
};

export default FirstSyncCard;
