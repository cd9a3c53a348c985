import {useNavigation} from '@react-navigation/native';
import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import FloatingButton from '@components/Buttons/FloatingButton';
import HeaderLink from '@components/Header/HeaderLink';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import FilterBar from '@components/Lists/FilterBar';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import NoResults from '@components/States/NoResults';
import UnderlineTabs from '@components/Tabs/UnderlineTabs';
import {ROUTES} from '@constants/routeNames';
import {useHasRole} from '@providers/AccountContext';
import {countOpenLoanRequests, countOpenLoans} from '@sync/queries/loans';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import LoanListItem from './LoanListItem';
import LoanRequestListItem from './Requests/LoanRequestListItem';
import {LOAN_ROUTES} from './routeNames';
import {useLoanFilterGroups} from './useLoanFilterGroups';
import {selectCommonFilters, useLoanList} from './useLoanList';

const ICONS_BY_TAB = {
  out: 'swap-horizontal',
  overdue: 'clock-check-outline',
  requests: 'hand-extended-outline',
  returned: 'history',
};

/** Holds `{tab, setTab, filters, setFilters}`, which outlive the list pane. */
export const LoanFilterContext = createContext(null);

const LoanList = ({selectedId, onSelect}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  const {tab, setTab, filters, setFilters} = useContext(LoanFilterContext);
  const nowMs = useCurrentMinute();
  const list = useLoanList({tab, filters, nowMs});
  const filterGroups = useLoanFilterGroups(tab);
  const getTabFilters = name =>
    name === tab ? filters : selectCommonFilters(filters);
  const countsByTab = {
    out: useLocalQuery(countOpenLoans, getTabFilters('out')),
    overdue: useLocalQuery(countOpenLoans, {
      ...getTabFilters('overdue'),
      dueBeforeMs: nowMs,
    }),
    requests: useLocalQuery(countOpenLoanRequests, getTabFilters('requests')),
  };
  const tabs = Object.keys(ICONS_BY_TAB).map(value => ({
    value,
    label: t(`loans.tabs.${value}`),
    count: countsByTab[value],
  }));

  const renderItem = item => {
    const cardProps = {isSelected: item.id === selectedId, onSelect};
    return tab === 'requests' ? (
      <LoanRequestListItem loanRequest={item} {...cardProps} />
    ) : (
      <LoanListItem loan={item} {...cardProps} />
    );
  };

  const startHandover = () => navigation.navigate(ROUTES.LEND_EQUIPMENT);
  const startRequest = () => {
    // The form returns to the tab that lists the new request.
    setTab('requests');
    navigation.navigate(LOAN_ROUTES.REQUEST_EQUIPMENT);
  };

  const requestLabel = t(isSupervisor ? 'booking.action' : 'loans.request');
  const mainAction =
    isSupervisor && tab !== 'requests'
      ? {label: t('loans.lend'), onPress: startHandover}
      : {label: requestLabel, onPress: startRequest};
  const timelineButton = (
    <HeaderLink
      label={t('routes.LoanTimeline')}
      onPress={() => navigation.navigate(LOAN_ROUTES.LOAN_TIMELINE)}
    />
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          leading="none"
          title={t('routes.Loans')}
          actions={timelineButton}>
          <UnderlineTabs tabs={tabs} value={tab} onChange={setTab} />
        </ScreenHeader>
      }
      floatingButton={<FloatingButton icon="plus" {...mainAction} />}>
      <PagedList
        key={tab}
        list={list}
        hasFloatingButton
        header={
          <FilterBar
            filters={filters}
            onChange={setFilters}
            groups={filterGroups}
            searchLabel={t('loans.search')}
          />
        }
        emptyState={
          Object.values(filters).some(Boolean) ? (
            <NoResults onClear={() => setFilters({})} />
          ) : (
            <EmptyState
              icon={ICONS_BY_TAB[tab]}
              title={t(`loans.empty.${tab}`)}
              message={t(`loans.emptyHint.${tab}`)}
            />
          )
        }
        renderItem={renderItem}
      />
    </ScreenLayout>
  );
};

export default LoanList;
