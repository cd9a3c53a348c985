import {useTranslation} from 'react-i18next';
import SplitView from '@components/Layout/SplitView';
import {ROUTES} from '@constants/routeNames';
import {useRouteFilters} from '@utils/Hooks/useRouteFilters';
import LoanList, {LoanFilterContext} from './LoanList';
import LoanRecord from './Record/LoanRecord';
import LoanRequestRecord from './Requests/LoanRequestRecord';
import {LOAN_ROUTES} from './routeNames';
import {selectCommonFilters} from './useLoanList';

const DETAIL_PROPS_BY_ENTITY = {
  loan: {DetailPane: LoanRecord, detailRoute: ROUTES.LOAN_RECORD},
  loanRequest: {
    DetailPane: LoanRequestRecord,
    detailRoute: LOAN_ROUTES.LOAN_REQUEST_RECORD,
  },
};

/** Takes the optional parameters `filters` and `tab`: `out`, `overdue`, `requests` or `returned`. */
const Loans = ({route, navigation}) => {
  const {t} = useTranslation();
  const tab = route.params?.tab ?? 'out';
  const [filters, setFilters] = useRouteFilters();
  const setTab = newTab => {
    navigation.setParams({tab: newTab});
    setFilters(selectCommonFilters(filters));
  };
  const entity = tab === 'requests' ? 'loanRequest' : 'loan';
  return (
    <LoanFilterContext value={{tab, setTab, filters, setFilters}}>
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
