import {useTranslation} from 'react-i18next';
import {useLookup} from '@providers/LookupProvider';
import {buildRecordOptions} from '@utils/text';

/** The options of a site filter. The value null stands for all sites. */
export const useSiteOptions = () => {
  const {t} = useTranslation();
  const sites = useLookup('site').list;
  return [
    {value: null, label: t('siteFilter.all')},
    ...buildRecordOptions(sites),
  ];
};
