import {useTranslation} from 'react-i18next';
import FormSection from '@components/Forms/FormSection';
import IntervalField, {
  DEFAULT_INTERVAL_DAYS,
  INTERVAL_RANGE,
  INTERVAL_SCHEMA,
} from '@components/Forms/IntervalField';
import SelectField from '@components/Forms/SelectField';
import {useLookup} from '@providers/LookupProvider';
import i18n from '@translations/i18n';
import {buildRecordOptions} from '@utils/text';
import {IMPORT_KINDS} from './importKinds';

const SITE_FIELDS = ['site', 'location', 'group'];

const getRequirements = ({flow: {kind, result}, columnFields, siteCount}) => {
  const {defaults} = IMPORT_KINDS[kind];
  const hasSite = defaults.includes('site') && siteCount > 1;
  const hasSchedule = defaults.includes('schedule');
  const namesOnlySites =
    SITE_FIELDS.some(field => columnFields.includes(field)) &&
    result.siteValues.every(({siteId}) => siteId);
  // A row needs no default if its asset is stored, or if its category has schedules.
  const lacksTemplate = result.errors.some(({field}) => field === 'template');
  return {
    hasSite,
    hasSchedule,
    isSiteRequired: hasSite && !namesOnlySites,
    isTemplateRequired: lacksTemplate && !columnFields.includes('template'),
  };
};

const findIntervalError = (intervalDays = DEFAULT_INTERVAL_DAYS) =>
  !INTERVAL_SCHEMA.isValidSync(intervalDays) &&
  i18n.t('validation.integerRange', INTERVAL_RANGE);

/** Returns the users' wording of the first missing or invalid default, or false. */
export const findDefaultsError = ({flow, columnFields, siteCount}) => {
  const {siteId, templateId, intervalDays} = flow.options;
  const requirements = getRequirements({flow, columnFields, siteCount});
  if (requirements.isSiteRequired && !siteId) {
    return i18n.t('imports.siteRequired');
  }
  if (requirements.isTemplateRequired && !templateId) {
    return i18n.t('imports.templateRequired');
  }
  return findIntervalError(intervalDays);
};

const DefaultsSection = ({flow, columnFields}) => {
  const {t} = useTranslation();
  const sites = useLookup('site').list;
  const templates = useLookup('template').list.filter(
    template => !template.archivedAt,
  );
  const {options, updateOptions} = flow;
  const {hasSite, hasSchedule, isSiteRequired, isTemplateRequired} =
    getRequirements({flow, columnFields, siteCount: sites.length});

  if (!hasSite && !hasSchedule) {
    return null;
  }
  return (
    <FormSection title={t('imports.defaults')} hint={t('imports.defaultsHint')}>
      {hasSite && (
        <SelectField
          label={t('assetFields.site')}
          isRequired={isSiteRequired}
          options={buildRecordOptions(sites)}
          value={options.siteId}
          onChange={siteId => updateOptions({siteId})}
        />
      )}
      {hasSchedule && (
        <>
          <SelectField
            label={t('assetFields.template')}
            isRequired={isTemplateRequired}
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
