import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '@components/Buttons/IconButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import UnderlineTabs from '@components/Tabs/UnderlineTabs';
import {ROUTES} from '@constants/routeNames';
import {countOpenIssues} from '@sync/queries/issues';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useRouteFilters} from '@utils/Hooks/useRouteFilters';
import IssueSearchList from './IssueSearchList';

const IssueList = ({selectedId, onSelect}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState('open');
  const [filters, setFilters] = useRouteFilters();
  const {siteId} = filters;
  const changeTab = newTab => {
    setTab(newTab);
    setFilters({siteId});
  };
  const openCount = useLocalQuery(countOpenIssues, {siteId});
  const tabs = [
    {value: 'open', label: t('issues.tabs.open'), count: openCount},
    {value: 'resolved', label: t('issues.tabs.resolved')},
  ];
  const openReportForm = () => navigation.navigate(ROUTES.REPORT_ISSUE);
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('routes.Issues')}
          actions={
            <IconButton
              icon="plus"
              color="link"
              label={t('reportIssue.title')}
              onPress={openReportForm}
            />
          }>
          <UnderlineTabs tabs={tabs} value={tab} onChange={changeTab} />
        </ScreenHeader>
      }>
      <IssueSearchList
        key={tab}
        tab={tab}
        filters={filters}
        onChangeFilters={setFilters}
        selectedId={selectedId}
        onSelect={onSelect}
        onReport={openReportForm}
      />
    </ScreenLayout>
  );
};

export default IssueList;
