import {useTranslation} from 'react-i18next';
import SelectField from './SelectField';
import {useSiteOptions} from './useSiteOptions';

/** `value` is the id of a site, or null for all sites. */
const SiteFilterField = fieldProps => {
  const {t} = useTranslation();
  const options = useSiteOptions();
  return (
    <SelectField
      label={t('siteFilter.label')}
      options={options}
      {...fieldProps}
    />
  );
};

export default SiteFilterField;
