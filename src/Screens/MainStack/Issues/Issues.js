import {useTranslation} from 'react-i18next';
import SplitView from '@components/Layout/SplitView';
import {ROUTES} from '@constants/routeNames';
import IssueDetail from './IssueDetail';
import IssueList from './IssueList';

const Issues = () => {
  const {t} = useTranslation();
  return (
    <SplitView
      ListPane={IssueList}
      DetailPane={IssueDetail}
      detailRoute={ROUTES.ISSUE_DETAIL}
      placeholder={{
        icon: 'alert-outline',
        title: t('issues.select'),
        message: t('issues.selectHint'),
      }}
    />
  );
};

export default Issues;
