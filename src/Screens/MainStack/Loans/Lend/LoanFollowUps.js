import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {describeLoanRestriction} from '@domain/loanRestrictions';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import {joinLines} from '@utils/text';
import {useLoanLookups} from '../useLoanLookups';

/** Banners for a new loan: the inspection that was skipped, and restrictions that only the server knew. */
const LoanFollowUps = ({loanId}) => {
  const {t} = useTranslation();
  const loan = useLocalRecord('loan', loanId);
  const asset = useLocalRecord('asset', loan?.assetId);
  const {readiness} = useRestrictions(asset);
  const {isOwn, borrowerName} = useLoanLookups(loan ?? {});
  if (!loan || !asset) {
    return null;
  }

  const unshownLines = loan.restrictions
    .filter(restriction => !restriction.wasShown)
    .map(restriction => describeLoanRestriction(restriction, asset.assetTag));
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
          message={t('loanRestrictions.skipped', {
            context: isOwn ? 'own' : undefined,
            name: borrowerName,
            tag: asset.assetTag,
          })}
        />
      )}
    </>
  );
};

export default LoanFollowUps;
