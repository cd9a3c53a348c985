import {useTranslation} from 'react-i18next';
import {
  useCancelLoanRequestMutation,
  useDeclineLoanRequestMutation,
  useGetLoanRequestQuery,
} from '@api/loansApi';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import NoteSheet from '@components/BottomSheets/NoteSheet';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import PendingScreen from '@components/States/PendingScreen';
import {useToast} from '@providers/ToastProvider';
import {useReadOnView} from '@utils/Hooks/useReadOnView';
import {useClosableRecord} from '@utils/Hooks/useClosableRecord';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useSheet} from '@utils/Hooks/useSheet';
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

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('loanRequest.title')} />}
      footer={
        asset &&
        isRequestOpen(loanRequest) && (
          <LoanRequestActions
            loanRequest={loanRequest}
            asset={asset}
            onDecline={declineSheet.openSheet}
            onCancel={cancelSheet.openSheet}
          />
        )
      }>
      <ScrollContent>
        <LoanRequestSummary loanRequest={loanRequest} asset={asset} />
      </ScrollContent>
      <NoteSheet
        {...declineSheet.props}
        isDestructive
        title={t('loanRequest.declineTitle')}
        message={t('loanRequest.declineMessage', {name: borrowerName})}
        label={t('loanRequest.reason')}
        confirmLabel={t('loanRequest.declineConfirm')}
        onSubmit={reason => declineRequest({id, reason}).unwrap()}
        onConfirmed={() => showSuccess(t('loanRequest.declined'))}
      />
      <ConfirmSheet
        {...cancelSheet.props}
        isDestructive
        title={t('loanRequest.cancelTitle')}
        message={t('loanRequest.cancelMessage', {name: asset?.name})}
        confirmLabel={t('loanRequest.cancel')}
        cancelLabel={t('loanRequest.keep')}
        onConfirm={() => cancelRequest({id}).unwrap()}
        onConfirmed={() => showSuccess(t('loanRequest.cancelled'))}
      />
    </ScreenLayout>
  );
};

export default LoanRequestRecord;
