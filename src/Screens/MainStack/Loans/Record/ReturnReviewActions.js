import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useReviewReturnMutation} from '@api/loansApi';
import ActionButton from '@components/Buttons/ActionButton';
import {ROUTES} from '@constants/routeNames';
import {useToast} from '@providers/ToastProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';

/** `issueParams` prefills an issue report. */
const ReturnReviewActions = ({loanId, issueParams}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showSuccess} = useToast();
  const [reviewReturn] = useReviewReturnMutation();
  const [submitReview, isSaving] = useAsyncAction(async () => {
    await reviewReturn({id: loanId}).unwrap();
    showSuccess(t('returnReview.done'));
  });

  return (
    <>
      <ActionButton
        variant="secondary"
        label={t('assetDetail.reportIssue')}
        onPress={() => navigation.navigate(ROUTES.REPORT_ISSUE, issueParams)}
      />
      <ActionButton
        label={t('returnReview.action')}
        isLoading={isSaving}
        onPress={submitReview}
      />
    </>
  );
};

export default ReturnReviewActions;
