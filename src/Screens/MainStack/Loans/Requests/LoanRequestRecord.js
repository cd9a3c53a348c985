import {useTranslation} from 'react-i18next';
import {
  useCancelLoanRequestMutation,
  useDeclineLoanRequestMutation,
  useGetLoanRequestQuery,
} from '@api/loansApi';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import NoteSheet from '@components/BottomSheets/NoteSheet';
import SwitchRow from '@components/Forms/SwitchRow';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import PendingScreen from '@components/States/PendingScreen';
import {useToast} from '@providers/ToastProvider';
import {listBookingRequests} from '@sync/queries/bookings';
import {useReadOnView} from '@utils/Hooks/useReadOnView';
import {useClosableRecord} from '@utils/Hooks/useClosableRecord';
import {useLocalQuery, useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useSheet, useSheetState} from '@utils/Hooks/useSheet';
import {isRequestOpen} from '@domain/loanRules';
import {useLoanLookups} from '../useLoanLookups';
import LoanRequestActions from './LoanRequestActions';
import LoanRequestSummary from './LoanRequestSummary';

const LoanRequestRecord = ({id}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const declineSheet = useSheet();
  const cancelSheet = useSheet();
  const [declineRequest] = useDeclineLoanRequestMutation();
  const [cancelRequest] = useCancelLoanRequestMutation();
  const {
    record: loanRequest,
    error,
    refetch,
  } = useClosableRecord('loanRequest', id, useGetLoanRequestQuery);
  const asset = useLocalRecord('asset', loanRequest?.assetId);
  const {borrowerName} = useLoanLookups(loanRequest ?? {});
  const bookingRequests = useLocalQuery(listBookingRequests, id) ?? [];
  const [includesOtherItems, setIncludesOtherItems] = useSheetState(
    declineSheet.props.isOpen || cancelSheet.props.isOpen,
    true,
  );
  useReadOnView(id);
  if (!loanRequest) {
    return (
      <PendingScreen
        title={t('loanRequest.title')}
        error={error}
        onRetry={refetch}
      />
    );
  }

  const hasOtherItems = bookingRequests.length > 1;
  const appliesToBooking = hasOtherItems && includesOtherItems;
  const scopeSwitch = hasOtherItems && (
    <SwitchRow
      label={t('booking.allItems', {count: bookingRequests.length})}
      hint={t('booking.allItemsHint', {tag: loanRequest.assetTag})}
      value={includesOtherItems}
      onChange={setIncludesOtherItems}
    />
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('loanRequest.title')} />}
      footer={
        asset &&
        isRequestOpen(loanRequest) && (
          <LoanRequestActions
            loanRequest={loanRequest}
            asset={asset}
            bookingRequests={bookingRequests}
            onDecline={declineSheet.openSheet}
            onCancel={cancelSheet.openSheet}
          />
        )
      }>
      <ScrollContent>
        <LoanRequestSummary
          loanRequest={loanRequest}
          asset={asset}
          bookingRequests={bookingRequests}
        />
      </ScrollContent>
      <NoteSheet
        {...declineSheet.props}
        isDestructive
        title={t('loanRequest.declineTitle')}
        message={t('loanRequest.declineMessage', {name: borrowerName})}
        label={t('loanRequest.reason')}
        confirmLabel={t('loanRequest.declineConfirm')}
        onSubmit={reason =>
          declineRequest({id, reason, appliesToBooking}).unwrap()
        }
        onConfirmed={() => showSuccess(t('loanRequest.declined'))}>
        {scopeSwitch}
      </NoteSheet>
      <ConfirmSheet
        {...cancelSheet.props}
        isDestructive
        title={t('loanRequest.cancelTitle')}
        message={t('loanRequest.cancelMessage', {name: asset?.name})}
        confirmLabel={t('loanRequest.cancel')}
        cancelLabel={t('loanRequest.keep')}
        onConfirm={() => cancelRequest({id, appliesToBooking}).unwrap()}
        onConfirmed={() => showSuccess(t('loanRequest.cancelled'))}>
        {scopeSwitch}
      </ConfirmSheet>
    </ScreenLayout>
  );
};

export default LoanRequestRecord;
