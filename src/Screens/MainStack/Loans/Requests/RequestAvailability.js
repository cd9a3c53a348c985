import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useCancelLoanRequestMutation,
  useRequestLoanMutation,
} from '@api/loansApi';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import {listOwnPeriods} from '@domain/bookedPeriods';
import {useHasRole} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useClientIds} from '@utils/Hooks/useClientIds';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useSheet} from '@utils/Hooks/useSheet';
import AvailabilityNotice from './AvailabilityNotice';

/** Offers to replace an open `loanRequest` whose `asset` is not free with one for another asset. */
const RequestAvailability = ({loanRequest, asset, bookingRequests}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const isSupervisor = useHasRole('supervisor');
  const [requestLoan] = useRequestLoanMutation();
  const [cancelRequest] = useCancelLoanRequestMutation();
  const addClientIds = useClientIds();
  const confirmSheet = useSheet();
  const [assetId, setAssetId] = useState(null);
  const newAsset = useLocalRecord('asset', assetId);
  const tags = {oldTag: asset.assetTag, newTag: newAsset?.assetTag};
  const {id, borrowerUserId, note} = loanRequest;
  const period = {startAt: loanRequest.startAt, dueAt: loanRequest.dueAt};

  // The new request comes first, so that a failure never leaves the borrower with none.
  const [replaceRequest] = useAsyncAction(async () => {
    const body = {
      ...period,
      assetId,
      note,
      ...(isSupervisor && {borrowerUserId}),
    };
    await requestLoan(addClientIds(body)).unwrap();
    await cancelRequest({id}).unwrap();
    showSuccess(t(isSupervisor ? 'booking.swapped' : 'loanRequest.sent'));
  });

  const selectAsset = newId => {
    setAssetId(newId);
    confirmSheet.openSheet();
  };

  return (
    <>
      <AvailabilityNotice
        isBlockShown
        asset={asset}
        period={period}
        ownPeriods={listOwnPeriods([loanRequest], asset.id)}
        excludedIds={bookingRequests.map(request => request.assetId)}
        onReplace={selectAsset}
      />
      <ConfirmSheet
        {...confirmSheet.props}
        title={t('booking.swapTitle', tags)}
        message={t('booking.swapMessage', tags)}
        confirmLabel={t('alternatives.swap')}
        onConfirmed={replaceRequest}
      />
    </>
  );
};

export default RequestAvailability;
