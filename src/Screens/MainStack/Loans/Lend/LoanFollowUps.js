import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {isOutsideBorrower} from '@domain/borrowers';
import {describeLoanRestriction} from '@domain/loanRestrictions';
import {useLookup} from '@providers/LookupProvider';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import {joinLines} from '@utils/text';
import ShareCertificatesBanner from '../ShareCertificatesBanner';
import {useLoanLookups} from '../useLoanLookups';

/** Banners for a new loan: the inspection that was skipped, and restrictions that only the server knew. */
const LoanFollowUps = ({loanId}) => {
  const {t} = useTranslation();
  const loan = useLocalRecord('loan', loanId);
  const asset = useLocalRecord('asset', loan?.assetId);
  const {readiness} = useRestrictions(asset);
  const {isOwn, borrowerName} = useLoanLookups(loan ?? {});
  const borrower = useLookup('user').byId[loan?.borrowerUserId];
  if (!loan || !asset) {
    return null;
  }

  const unshownLines = loan.restrictions
    .filter(restriction => !restriction.wasShown)
    .map(restriction => describeLoanRestriction(restriction, asset.assetTag));
  const skippedKey = isOutsideBorrower(borrower)
    ? 'borrower.skipped'
    : 'loanRestrictions.skipped';
  return (
    <>
      {unshownLines.length > 0 && (
        <Banner
          tone="warning"
          isAnnounced
          title={t('loanRestrictions.notShown')}
          message={joinLines(...unshownLines)}
        />
      )}
      {readiness === 'check_required' && (
        <Banner
          tone="warning"
          icon="clipboard-alert-outline"
          message={t(skippedKey, {
            context: isOwn ? 'own' : undefined,
            name: borrowerName,
            tag: asset.assetTag,
          })}
        />
      )}
      <ShareCertificatesBanner loan={loan} asset={asset} />
    </>
  );
};

export default LoanFollowUps;
