import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import SplitView from '@components/Layout/SplitView';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import {ROUTES} from '@constants/routeNames';
import {useLookup} from '@providers/LookupProvider';
import LoanListItem from './LoanListItem';
import LoanRecord from './Record/LoanRecord';
import {useReturnReviewList} from './useReturnReviewList';

const ReviewPane = ({selectedId, onSelect}) => {
  const {t} = useTranslation();
  const siteId = useRoute().params?.siteId;
  const site = useLookup('site').byId[siteId];
  const list = useReturnReviewList({siteId});
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('routes.ReturnReview')}
          subtitle={site?.name ?? t('returnReview.subtitle')}
        />
      }>
      <PagedList
        list={list}
        emptyState={
          <EmptyState
            icon="check-decagram-outline"
            title={t('returnReview.empty')}
            message={t('returnReview.emptyHint')}
          />
        }
        renderItem={loan => (
          <LoanListItem
            loan={loan}
            isSelected={loan.id === selectedId}
            onSelect={onSelect}
          />
        )}
      />
    </ScreenLayout>
  );
};

const ReturnReview = () => {
  const {t} = useTranslation();
  return (
    <SplitView
      ListPane={ReviewPane}
      DetailPane={LoanRecord}
      detailRoute={ROUTES.LOAN_RECORD}
      placeholder={{
        icon: 'trending-down',
        title: t('loans.select.loan'),
        message: t('loans.selectHint.loan'),
      }}
    />
  );
};

export default ReturnReview;
