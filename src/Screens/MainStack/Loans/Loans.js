import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import SplitView from '@components/Layout/SplitView';
import {ROUTES} from '@constants/routeNames';
import LoanList, {LoanFilterContext} from './LoanList';
import {LOAN_ROUTES} from './loanRouteNames';
import LoanRecord from './Record/LoanRecord';
import LoanRequestRecord from './Requests/LoanRequestRecord';

const DETAIL_PROPS_BY_ENTITY = {
  loan: {DetailPane: LoanRecord, detailRoute: ROUTES.LOAN_RECORD},
  loanRequest: {
    DetailPane: LoanRequestRecord,
    detailRoute: LOAN_ROUTES.LOAN_REQUEST_RECORD,
  },
};

const Loans = () => {
  const {t} = useTranslation();
  const [tab, setTab] = useState('out');
  const [search, setSearch] = useState('');
  const entity = tab === 'requests' ? 'loanRequest' : 'loan';
  return (
    <LoanFilterContext value={{tab, setTab, search, setSearch}}>
      <SplitView
        key={entity}
        ListPane={LoanList}
        {...DETAIL_PROPS_BY_ENTITY[entity]}
        placeholder={{
          icon: 'swap-horizontal',
          title: t(`loans.select.${entity}`),
          message: t(`loans.selectHint.${entity}`),
        }}
      />
    </LoanFilterContext>
  );
};

export default Loans;
