import {useTranslation} from 'react-i18next';
import {
  useCancelLoanRequestMutation,
  useRequestLoanMutation,
} from '@api/loansApi';
import {listOwnPeriods} from '@domain/bookedPeriods';
import {getRequestPeriod} from '@domain/bookings';
import {useHasRole} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useClientId} from '@utils/Hooks/useClientId';
import AvailabilityNotice from './AvailabilityNotice';

/** Offers to replace an open `loanRequest` whose `asset` is not free with one for another asset. */
const RequestAvailability = ({loanRequest, asset, bookingRequests}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const isSupervisor = useHasRole('supervisor');
  const [requestLoan] = useRequestLoanMutation();
  const [cancelRequest] = useCancelLoanRequestMutation();
  const getClientId = useClientId();
  const {id, borrowerUserId, note} = loanRequest;
  const period = getRequestPeriod(loanRequest);

  // The new request comes first, so that a failure never leaves the borrower with none.
  const [replaceRequest] = useAsyncAction(async assetId => {
    const body = {
      ...period,
      assetId,
      note,
      ...(isSupervisor && {borrowerUserId}),
    };
    await requestLoan({...body, clientId: getClientId(body)}).unwrap();
    await cancelRequest({id}).unwrap();
    showSuccess(t(isSupervisor ? 'booking.swapped' : 'loanRequest.sent'));
  });

  return (
    <AvailabilityNotice
      isBlockShown
      asset={asset}
      period={period}
      ownPeriods={listOwnPeriods([loanRequest], asset.id)}
      excludedIds={bookingRequests.map(request => request.assetId)}
      onReplace={replaceRequest}
    />
  );
};

export default RequestAvailability;
