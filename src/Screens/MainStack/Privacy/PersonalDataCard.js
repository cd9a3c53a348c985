import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useListDataRequestsInfiniteQuery} from '@api/privacyApi';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import {useCurrentUser, useHasRole} from '@providers/AccountContext';
import {formatDate} from '@utils/dates';
import {useServerList} from '@utils/Hooks/useLists';
import ExportRow from './ExportRow';
import {PRIVACY_ROUTES} from './routeNames';
import {useIsSoleAdmin} from './useIsSoleAdmin';
import {useRetentionPeriod} from './useRetentionPeriod';

const useLatestErasureRequest = () => {
  const {id: userId} = useCurrentUser();
  const query = useListDataRequestsInfiniteQuery({
    userId,
    kind: 'erasure',
    pageSize: 1,
  });
  return useServerList(query).items?.[0];
};

const PersonalDataCard = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const isAdmin = useHasRole('admin');
  const isSoleAdmin = useIsSoleAdmin();
  const period = useRetentionPeriod();
  const request = useLatestErasureRequest();

  return (
    <SectionCard title={t('personalData.title')}>
      <ListRow
        leading={<IconCircle icon="shield-lock-outline" />}
        title={t('privacyNotice.title')}
        subtitle={t('personalData.noticeHint')}
        onPress={() => navigate(PRIVACY_ROUTES.PRIVACY_NOTICE)}
      />
      {isAdmin && (
        <ListRow
          leading={<IconCircle icon="archive-clock-outline" />}
          title={t('retention.title')}
          subtitle={t('retention.current', {period})}
          onPress={() => navigate(PRIVACY_ROUTES.RETENTION)}
        />
      )}
      <ExportRow title={t('personalData.export')} url="/me/export" />
      {['open', 'declined'].includes(request?.status) && (
        <ListRow
          leading={<IconCircle icon="account-clock-outline" fill="due" />}
          title={t(`personalData.${request.status}.title`)}
          subtitle={t(`personalData.${request.status}.hint`, {
            date: formatDate(request.dueAt),
            context: isSoleAdmin ? 'soleAdmin' : undefined,
          })}
          onPress={() =>
            navigate(PRIVACY_ROUTES.DATA_REQUEST_DETAIL, {id: request.id})
          }
        />
      )}
      {request?.status !== 'open' && (
        <ListRow
          leading={<IconCircle icon="account-remove-outline" />}
          title={t('deletionRequest.title')}
          subtitle={t('personalData.deletionHint')}
          onPress={() => navigate(PRIVACY_ROUTES.DELETION_REQUEST_FORM)}
        />
      )}
    </SectionCard>
  );
};

export default PersonalDataCard;
