import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import DoNotUseBanner from '@components/Banners/DoNotUseBanner';
import {useHasRole} from '@providers/AccountContext';
import BlockingDraftBanner from '@components/Banners/BlockingDraftBanner';
import {hasSubmittedBlock} from '@utils/describeAssetState';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {LOAN_ROUTES} from '../routeNames';

/** What needs action on an open loan. */
const LoanBanners = ({loan: {assetId, hasConflict, conflictReason}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  const asset = useLocalRecord('asset', assetId);
  const settleAction = {
    label: t('loanRecord.settle'),
    onPress: () => navigation.navigate(LOAN_ROUTES.SETTLE_LOANS, {assetId}),
  };
  return (
    <>
      {asset?.isBlockUnsubmitted && <BlockingDraftBanner asset={asset} />}
      {asset && hasSubmittedBlock(asset) && (
        <DoNotUseBanner message={t('loanRecord.unsafeHint')} />
      )}
      {hasConflict && (
        <Banner
          tone="warning"
          icon="call-split"
          title={t('loanRecord.conflictTitle')}
          message={t(`loanRecord.conflictReasons.${conflictReason}`)}
          action={isSupervisor && settleAction}
        />
      )}
    </>
  );
};

export default LoanBanners;
