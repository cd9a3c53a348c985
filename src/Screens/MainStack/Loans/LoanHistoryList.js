import {useTranslation} from 'react-i18next';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import {useLoanHistory} from './useLoanHistory';

/** `filters` are those of `useLoanHistory`. */
const LoanHistoryList = ({filters, emptyMessage, renderItem}) => {
  const {t} = useTranslation();
  const list = useLoanHistory(filters);
  return (
    <PagedList
      list={list}
      emptyState={
        <EmptyState
          icon="swap-horizontal"
          title={t('loans.empty.asset')}
          message={emptyMessage}
        />
      }
      renderItem={renderItem}
    />
  );
};

export default LoanHistoryList;
