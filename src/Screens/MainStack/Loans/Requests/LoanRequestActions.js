import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useApproveLoanRequestMutation} from '@api/loansApi';
import ActionButton from '@components/Buttons/ActionButton';
import {ROUTES} from '@constants/routeNames';
import {useHasRole} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useUserRestrictions} from '@utils/Hooks/useUserRestrictions';
import {
  describeBlock,
  describeUnavailability,
  getRequestState,
} from '@domain/loanRules';

const LoanRequestActions = ({loanRequest, asset, onDecline, onCancel}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showSuccess} = useToast();
  const isSupervisor = useHasRole('supervisor');
  const [approveLoanRequest] = useApproveLoanRequestMutation();
  const {restrictions, user} = useUserRestrictions(
    asset,
    loanRequest.borrowerUserId,
  );
  const state = getRequestState(loanRequest);

  const [approveRequest, isApproving] = useAsyncAction(async () => {
    await approveLoanRequest({id: loanRequest.id}).unwrap();
    showSuccess(t('loanRequest.approved'));
  });

  if (isSupervisor && state === 'requested') {
    return (
      <>
        <ActionButton
          variant="secondary"
          label={t('loanRequest.decline')}
          onPress={onDecline}
        />
        <ActionButton
          label={t('loanRequest.approve')}
          disabledReason={describeBlock(asset, restrictions, user)}
          isLoading={isApproving}
          onPress={approveRequest}
        />
      </>
    );
  }
  return (
    <>
      <ActionButton
        variant="secondary"
        label={t('loanRequest.cancel')}
        onPress={onCancel}
      />
      {state === 'approved' && (
        <ActionButton
          label={t(isSupervisor ? 'loanRequest.handOver' : 'loans.collect')}
          disabledReason={describeUnavailability(asset, restrictions, user)}
          onPress={() =>
            navigation.navigate(ROUTES.LEND_EQUIPMENT, {
              assetId: asset.id,
              loanRequestId: loanRequest.id,
            })
          }
        />
      )}
    </>
  );
};

export default LoanRequestActions;
