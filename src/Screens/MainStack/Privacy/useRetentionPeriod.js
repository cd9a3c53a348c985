import {useTranslation} from 'react-i18next';
import {useLookup} from '@providers/LookupProvider';

/** Returns text such as "6 years", or a general phrase before the first sync. */
export const useRetentionPeriod = () => {
  const {t} = useTranslation();
  const [organisation] = useLookup('organisation').list;
  return organisation
    ? t('retention.years', {count: organisation.retentionYears})
    : t('retention.unknownPeriod');
};
