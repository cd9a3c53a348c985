import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '@constants/routeNames';
import LoanHistoryList from './LoanHistoryList';
import LoanListItem from './LoanListItem';

/** Every loan of `user`, the open ones first. */
const BorrowerLoanList = ({user}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <LoanHistoryList
      filters={{borrowerUserId: user.id}}
      emptyMessage={t('person.emptyHints.loans')}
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
