import {useTranslation} from 'react-i18next';
import {useAcknowledgeIssueMutation} from '@api/issuesApi';
import ActionButton from '@components/Buttons/ActionButton';
import {useToast} from '@providers/ToastProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';

/** A Supervisor's buttons for an unresolved issue. */
const IssueActions = ({issue, onResolve}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const [acknowledgeIssue] = useAcknowledgeIssueMutation();
  const [submitAcknowledgement, isAcknowledging] = useAsyncAction(async () => {
    await acknowledgeIssue(issue.id).unwrap();
    showSuccess(t('issueDetail.acknowledged'));
  });
  return (
    <>
      {issue.status === 'open' && (
        <ActionButton
          variant="secondary"
          label={t('issueDetail.acknowledge')}
          isLoading={isAcknowledging}
          onPress={submitAcknowledgement}
        />
      )}
      <ActionButton label={t('issueDetail.resolve')} onPress={onResolve} />
    </>
  );
};

export default IssueActions;
