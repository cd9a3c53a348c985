import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useApproveLoanRequestMutation} from '@api/loansApi';
import ActionButton from '@components/Buttons/ActionButton';
import {ROUTES} from '@constants/routeNames';
import {useHasRole} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {formatDate} from '@utils/dates';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useUserRestrictions} from '@utils/Hooks/useUserRestrictions';
import {isCollectable} from '@domain/bookings';
import {describeUnavailability, getRequestState} from '@domain/loanRules';
import {useLoanLookups} from '../useLoanLookups';
import {useApprovalRefusals} from './useApprovalRefusals';

const LoanRequestActions = ({
  loanRequest,
  asset,
  bookingRequests,
  onDecline,
  onCancel,
}) => {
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
  const {timeZone} = useLoanLookups(loanRequest);
  const refusalsByAssetId = useApprovalRefusals(loanRequest, bookingRequests);
  const appliesToBooking =
    bookingRequests.length > 1 &&
    !Object.values(refusalsByAssetId).some(Boolean);

  const [approveRequest, isApproving] = useAsyncAction(async () => {
    await approveLoanRequest({id: loanRequest.id, appliesToBooking}).unwrap();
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
          label={
            appliesToBooking
              ? t('booking.approveAll', {count: bookingRequests.length})
              : t('loanRequest.approve')
          }
          disabledReason={refusalsByAssetId[asset.id]}
          isLoading={isApproving}
          onPress={approveRequest}
        />
      </>
    );
  }
  const handoverRefusal =
    isSupervisor || isCollectable(loanRequest, timeZone)
      ? describeUnavailability(asset, restrictions, user)
      : t('booking.notStarted', {
          day: formatDate(loanRequest.startAt, timeZone),
        });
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
          disabledReason={handoverRefusal}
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
