import {useTranslation} from 'react-i18next';
import {useLookup} from '@providers/LookupProvider';
import {buildRecordOptions} from '@utils/text';
import SelectField from './SelectField';

/** `value` is the id of a site, or null for all sites. */
const SiteFilterField = fieldProps => {
  const {t} = useTranslation();
  const sites = useLookup('site').list;
  return (
    <SelectField
      label={t('siteFilter.label')}
      options={[
        {value: null, label: t('siteFilter.all')},
        ...buildRecordOptions(sites),
      ]}
      {...fieldProps}
    />
  );
};

export default SiteFilterField;
