import {useTranslation} from 'react-i18next';
import {useHasRole} from '@providers/AccountContext';

/** Staff reach the handover only as its borrower. */
export const useHandoverTitle = () => {
  const {t} = useTranslation();
  return t(useHasRole('supervisor') ? 'lend.title' : 'lend.collectTitle');
};
