import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {ROUTES} from '@constants/routeNames';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';

/** Links an inspection to the issue that it opened. It is red only while that issue blocks the asset. */
const OpenedIssueBanner = ({issueId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // The working set holds only unresolved issues.
  const isResolved = useLocalRecord('issue', issueId) === null;
  return (
    <Banner
      tone={isResolved ? 'info' : 'danger'}
      icon={isResolved ? 'wrench-outline' : 'cancel'}
      message={t('inspectionDetail.openedIssue')}
      action={{
        label: t('inspectionDetail.viewIssue'),
        onPress: () =>
          navigation.navigate(ROUTES.ISSUE_DETAIL, {id: issueId}, {pop: true}),
      }}
    />
  );
};

export default OpenedIssueBanner;
