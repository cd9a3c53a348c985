import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import {LOAN_ROUTES} from '../routeNames';
import LoanRequestListItem from './LoanRequestListItem';
import {useLoanRequestList} from './useLoanRequestList';

/** Every request of `user`, the open ones first. */
const BorrowerRequestList = ({user}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const filters = {borrowerUserId: user.id};
  const list = useLoanRequestList(filters);

  const bookButton = (
    <ActionButton
      variant="secondary"
      icon="calendar-plus"
      label={t('booking.formTitle')}
      onPress={() =>
        navigation.navigate(LOAN_ROUTES.REQUEST_EQUIPMENT, filters)
      }
    />
  );
  return (
    <PagedList
      list={list}
      header={user.active ? bookButton : null}
      emptyState={
        <EmptyState
          icon="calendar-blank-outline"
          title={t('person.empty.bookings')}
          message={t('person.emptyHints.bookings')}
        />
      }
      renderItem={loanRequest => (
        <LoanRequestListItem
          loanRequest={loanRequest}
          onSelect={id =>
            navigation.navigate(LOAN_ROUTES.LOAN_REQUEST_RECORD, {id})
          }
        />
      )}
    />
  );
};

export default BorrowerRequestList;
