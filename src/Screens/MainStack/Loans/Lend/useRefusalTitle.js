import {useTranslation} from 'react-i18next';
import {useHasRole} from '@providers/AccountContext';

/** Addresses a Supervisor as the lender, and Staff as the borrower. */
export const useRefusalTitle = () => {
  const {t} = useTranslation();
  return t(useHasRole('supervisor') ? 'lend.doNotHandOver' : 'lend.doNotTake');
};
