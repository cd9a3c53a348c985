import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useGetLoanQuery} from '@api/loansApi';
import AnnotationsCard from '@components/Annotations/AnnotationsCard';
import Banner from '@components/Banners/Banner';
import RecordNotices from '@components/Banners/RecordNotices';
import ActionButton from '@components/Buttons/ActionButton';
import LinkedAssetCard from '@components/Cards/LinkedAssetCard';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import PendingScreen from '@components/States/PendingScreen';
import {ROUTES} from '@constants/routeNames';
import {useHasRole} from '@providers/AccountContext';
import {useReadOnView} from '@utils/Hooks/useReadOnView';
import ShareRecordButton from '@screens/MainStack/Reports/ShareRecordButton';
import {useClosableRecord} from '@utils/Hooks/useClosableRecord';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useUserRestrictions} from '@utils/Hooks/useUserRestrictions';
import {describeReturnReview} from '../describeReturnReview';
import {LOAN_ROUTES} from '../routeNames';
import ShareCertificatesBanner from '../ShareCertificatesBanner';
import LoanActionsCard from './LoanActionsCard';
import LoanBanners from './LoanBanners';
import LoanChangesCard from './LoanChangesCard';
import LoanEvidenceCard from './LoanEvidenceCard';
import LoanRestrictionsCard from './LoanRestrictionsCard';
import LoanTermsCard from './LoanTermsCard';
import ReturnReviewActions from './ReturnReviewActions';

const LoanRecord = ({id}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  const {
    record: loan,
    error,
    refetch,
  } = useClosableRecord('loan', id, useGetLoanQuery);
  const asset = useLocalRecord('asset', loan?.assetId);
  const {readiness, userBlockReason} = useUserRestrictions(
    asset,
    loan?.borrowerUserId,
  );
  useReadOnView(id);
  if (!loan) {
    return (
      <PendingScreen
        title={t('loanRecord.title')}
        error={error}
        onRetry={refetch}
      />
    );
  }

  const isOpen = !loan.returnedAt;
  const extendDisabledReason =
    readiness === 'blocked'
      ? t('extendLoan.blocked')
      : (userBlockReason ?? (loan.isUnsent && t('extendLoan.unsent')));
  const actions = (
    <>
      {isSupervisor && (
        <ActionButton
          variant="secondary"
          label={t('extendLoan.action')}
          disabledReason={extendDisabledReason}
          onPress={() => navigation.navigate(LOAN_ROUTES.EXTEND_LOAN, {id})}
        />
      )}
      <ActionButton
        label={t('loans.return')}
        onPress={() => navigation.navigate(ROUTES.RETURN_EQUIPMENT, {id})}
      />
    </>
  );
  const review =
    isSupervisor &&
    loan.needsReview &&
    asset &&
    describeReturnReview(loan, asset);
  const otherFlags = loan.flags?.filter(flag => flag !== review?.flag);
  const reviewActions = review && (
    <ReturnReviewActions loanId={id} issueParams={review.issueParams} />
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('loanRecord.title')}
          actions={<ShareRecordButton entity="loan" record={loan} />}
        />
      }
      footer={isOpen ? actions : reviewActions}>
      <ScrollContent>
        {isOpen && <LoanBanners loan={loan} asset={asset} />}
        {review && (
          <Banner
            tone="warning"
            icon={review.icon}
            title={review.title}
            message={review.message}
          />
        )}
        <RecordNotices record={{...loan, flags: otherFlags}} />
        <LinkedAssetCard assetId={loan.assetId} />
        {isOpen && asset && (
          <ShareCertificatesBanner loan={loan} asset={asset} />
        )}
        <LoanTermsCard loan={loan} />
        {isOpen && isSupervisor && (
          <LoanActionsCard
            loan={loan}
            isAssetBlocked={readiness === 'blocked'}
          />
        )}
        {asset && <LoanRestrictionsCard loan={loan} asset={asset} />}
        <LoanEvidenceCard loan={loan} />
        <LoanChangesCard loan={loan} />
        <AnnotationsCard
          subjectField="loanId"
          subjectId={id}
          assetId={loan.assetId}
        />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default LoanRecord;
