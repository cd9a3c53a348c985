import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import SplitView from '@components/Layout/SplitView';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import {ROUTES} from '@constants/routeNames';
import {useLookup} from '@providers/LookupProvider';
import InspectionDetail from './InspectionDetail';
import InspectionListItem from './InspectionListItem';
import {useReviewList} from './useReviewList';

const ReviewPane = ({selectedId, onSelect}) => {
  const {t} = useTranslation();
  const siteId = useRoute().params?.siteId;
  const site = useLookup('site').byId[siteId];
  const list = useReviewList({siteId});
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('routes.InspectionReview')}
          subtitle={site?.name ?? t('inspectionReview.subtitle')}
        />
      }>
      <PagedList
        list={list}
        emptyState={
          <EmptyState
            icon="check-decagram-outline"
            title={t('inspectionReview.empty')}
            message={t('inspectionReview.emptyHint')}
          />
        }
        renderItem={inspection => (
          <InspectionListItem
            inspection={inspection}
            isSelected={inspection.id === selectedId}
            onSelect={onSelect}
          />
        )}
      />
    </ScreenLayout>
  );
};

const InspectionReview = () => {
  const {t} = useTranslation();
  return (
    <SplitView
      ListPane={ReviewPane}
      DetailPane={InspectionDetail}
      detailRoute={ROUTES.INSPECTION_DETAIL}
      placeholder={{
        icon: 'flag-outline',
        title: t('assignmentList.select'),
        message: t('assignmentList.selectHint'),
      }}
    />
  );
};

export default InspectionReview;
