import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '@constants/routeNames';
import {useHasRole} from '@providers/AccountContext';
import {formatDate, formatDaysAgo} from '@utils/dates';
import {summariseDescription} from '@utils/describeRestriction';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import RequirementRow from './RequirementRow';

const IssueRow = ({requirement: {record, level}, asset, timeZone}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  const issue = useLocalRecord('issue', record?.id);
  const isBlocking = level === 'blocking';
  const localBlock = isBlocking ? asset.localBlock : undefined;
  const reportedAt = issue?.reportedAt ?? localBlock?.blockedAt;
  const openIssue = () =>
    navigation.navigate(ROUTES.ISSUE_DETAIL, {id: issue.id}, {pop: true});
  const canResolve = Boolean(issue) && isBlocking && isSupervisor;

  return (
    <RequirementRow
      state={level}
      title={
        summariseDescription(issue?.description ?? localBlock?.reason) ||
        t('requirements.issue.title')
      }
      subtitle={
        issue?.fixBy
          ? t(`requirements.defect.${level}`, {date: formatDate(issue.fixBy)})
          : reportedAt &&
            t(`requirements.issue.${level}`, {
              when: formatDaysAgo(reportedAt, timeZone),
            })
      }
      action={
        canResolve && {label: t('requirements.review'), onPress: openIssue}
      }
      onOpen={issue ? openIssue : undefined}
    />
  );
};

export default IssueRow;
