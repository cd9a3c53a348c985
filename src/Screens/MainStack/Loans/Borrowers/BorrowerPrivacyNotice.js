import {useTranslation} from 'react-i18next';
import AppText from '@components/Text/AppText';
import {isOutsideBorrower} from '@domain/borrowers';
import {useLookup} from '@providers/LookupProvider';

/** An outside borrower cannot open the app's privacy notice, so they read this where they sign. */
const BorrowerPrivacyNotice = ({signerId}) => {
  const {t} = useTranslation();
  const signer = useLookup('user').byId[signerId];
  const [organisation] = useLookup('organisation').list;
  return isOutsideBorrower(signer) ? (
    <AppText variant="secondary">
      {t('borrower.privacy', {
        organisation: organisation.name,
        count: organisation.retentionYears,
      })}
    </AppText>
  ) : null;
};

export default BorrowerPrivacyNotice;
