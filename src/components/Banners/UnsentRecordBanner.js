import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '@constants/routeNames';
import {findRefusal} from '@sync/queries/refusals';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import Banner from './Banner';

const UnsentRecordBanner = ({recordId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const refusal = useLocalQuery(findRefusal, recordId);
  if (refusal === undefined) {
    return null;
  }
  return refusal ? (
    <Banner
      tone="danger"
      icon="cloud-alert-outline"
      title={t('sync.record.refusedTitle')}
      message={t(`sync.record.refused.${refusal}`)}
      action={{
        label: t('sync.review'),
        onPress: () => navigation.navigate(ROUTES.SYNC),
      }}
    />
  ) : (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={t('common.notSent')}
      message={t('sync.record.pending')}
    />
  );
};

export default UnsentRecordBanner;
