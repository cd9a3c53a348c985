import {useTranslation} from 'react-i18next';
import FormSection from '@components/Forms/FormSection';
import SelectField from '@components/Forms/SelectField';
import {useLookup} from '@providers/LookupProvider';
import IntervalField, {
  DEFAULT_INTERVAL_DAYS,
  INTERVAL_RANGE,
  INTERVAL_SCHEMA,
} from '@components/Forms/IntervalField';
import i18n from '@translations/i18n';
import {buildRecordOptions} from '@utils/text';

const hasSiteColumn = mapping =>
  Number.isInteger(mapping.site ?? mapping.group);

const findIntervalError = (intervalDays = DEFAULT_INTERVAL_DAYS) =>
  !INTERVAL_SCHEMA.isValidSync(intervalDays) &&
  i18n.t('validation.integerRange', INTERVAL_RANGE);

/** Returns the users' wording of the first missing or invalid default, or false. */
export const findDefaultsError = ({options, mapping, siteCount}) => {
  if (siteCount > 1 && !hasSiteColumn(mapping) && !options.siteId) {
    return i18n.t('imports.siteRequired');
  }
  if (mapping.template === null && !options.templateId) {
    return i18n.t('imports.templateRequired');
  }
  return findIntervalError(options.intervalDays);
};

const DefaultsSection = ({flow: {kind, options, updateOptions}, mapping}) => {
  const {t} = useTranslation();
  const sites = useLookup('site').list;
  const templates = useLookup('template').list.filter(
    template => !template.archivedAt,
  );

  return (
    <FormSection title={t('imports.defaults')} hint={t('imports.defaultsHint')}>
      {sites.length > 1 && (
        <SelectField
          label={t('assetFields.site')}
          isRequired={!hasSiteColumn(mapping)}
          options={buildRecordOptions(sites)}
          value={options.siteId}
          onChange={siteId => updateOptions({siteId})}
        />
      )}
      {kind === 'assets' && (
        <>
          <SelectField
            label={t('assetFields.template')}
            isRequired={mapping.template === null}
            options={buildRecordOptions(templates)}
            value={options.templateId}
            onChange={templateId => updateOptions({templateId})}
          />
          <IntervalField
            value={options.intervalDays ?? DEFAULT_INTERVAL_DAYS}
            error={findIntervalError(options.intervalDays)}
            onChange={intervalDays => updateOptions({intervalDays})}
          />
        </>
      )}
    </FormSection>
  );
};

export default DefaultsSection;
