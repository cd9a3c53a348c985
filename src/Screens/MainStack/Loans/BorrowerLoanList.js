import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import {ROUTES} from '@constants/routeNames';
import LoanListItem from './LoanListItem';
import {useLoanHistory} from './useLoanHistory';

/** Every loan of `user`, the open ones first. */
const BorrowerLoanList = ({user}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const list = useLoanHistory({borrowerUserId: user.id});
  return (
    <PagedList
      list={list}
      emptyState={
        <EmptyState
          icon="swap-horizontal"
          title={t('loans.empty.asset')}
          message={t('person.emptyHints.loans')}
        />
      }
      renderItem={loan => (
        <LoanListItem
          loan={loan}
          onSelect={id => navigation.navigate(ROUTES.LOAN_RECORD, {id})}
        />
      )}
    />
  );
};

export default BorrowerLoanList;
