import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';

/** Resolves the borrower and time zone of a loan or a loan request. */
export const useLoanLookups = ({borrowerUserId, siteId}) => {
  const {t} = useTranslation();
  const isOwn = useCurrentUser().id === borrowerUserId;
  const borrowerName = useLookup('user').byId[borrowerUserId]?.name;
  return {
    isOwn,
    borrowerName,
    holderText: isOwn
      ? t('loans.withYou')
      : t('loans.with', {name: borrowerName}),
    timeZone: useLookup('site').byId[siteId]?.timeZone,
  };
};
