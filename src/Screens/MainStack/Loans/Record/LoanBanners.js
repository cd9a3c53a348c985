import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import DoNotUseBanner from '@components/Banners/DoNotUseBanner';
import UnauthorisedBanner from '@components/Banners/UnauthorisedBanner';
import {useHasRole} from '@providers/AccountContext';
import BlockingDraftBanner from '@components/Banners/BlockingDraftBanner';
import {hasSubmittedBlock} from '@domain/restrictions';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import {LOAN_ROUTES} from '../routeNames';

/** What needs action on an open loan. */
const LoanBanners = ({loan, asset}) => {
  const {id, borrowerUserId, hasConflict, conflictReason} = loan;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  const {restrictions} = useRestrictions(asset);
  const settleAction = {
    label: t('loanRecord.settle'),
    onPress: () => navigation.navigate(LOAN_ROUTES.SETTLE_LOANS, {id}),
  };
  return (
    <>
      {hasSubmittedBlock(restrictions) ? (
        <DoNotUseBanner message={t('loanRecord.blockedHint')} />
      ) : (
        asset && <BlockingDraftBanner asset={asset} />
      )}
      <UnauthorisedBanner asset={asset} userId={borrowerUserId} />
      {hasConflict && (
        <Banner
          tone="warning"
          icon="call-split"
          title={t('loanRecord.conflictTitle', {
            context: isSupervisor ? 'supervisor' : undefined,
          })}
          message={t(`loanRecord.conflictReasons.${conflictReason}`)}
          action={isSupervisor && settleAction}
        />
      )}
    </>
  );
};

export default LoanBanners;
