import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {ROUTES} from '@constants/routeNames';
import {getOutboxSummary} from '@sync/queries/outbox';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

const RefusedWorkBanner = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const refusedCount = useLocalQuery(getOutboxSummary)?.refusedCount;
  return refusedCount > 0 ? (
    <Banner
      tone="danger"
      icon="cloud-alert-outline"
      message={t('sync.refusedCount', {count: refusedCount})}
      action={{
        label: t('sync.review'),
        onPress: () => navigation.navigate(ROUTES.SYNC),
      }}
    />
  ) : null;
};

export default RefusedWorkBanner;
