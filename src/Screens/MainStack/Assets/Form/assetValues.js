/**
 * The values of the asset form and the requests that they become. `defaultSchedules` holds the category's
 * schedules once they are taken; `templateId` and `intervalDays` then edit the first of them.
 */
import {array, object, string} from 'yup';
import {
  DEFAULT_INTERVAL_DAYS,
  INTERVAL_SCHEMA,
} from '@components/Forms/IntervalField';
import {MAX_TEXT_LENGTH} from '@constants/limits';
import {buildNameKey} from '@domain/categories';
import i18n from '@translations/i18n';
import {mergeListChanges, selectCorrections} from '@utils/formChanges';
import {
  defineOptionalText,
  defineRequiredChoice,
  defineRequiredText,
} from '@utils/validation';

const MAX_TAG_LENGTH = 40;

const isLabelUnique = (label, {options}) =>
  !label ||
  options.context.customFields.filter(
    field => buildNameKey(field.label ?? '') === buildNameKey(label),
  ).length === 1;

const CUSTOM_FIELD_SCHEMA = object({
  label: defineOptionalText()
    .test(
      'is-named',
      i18n.t('validation.required'),
      (label, {parent}) => Boolean(label) || !parent.value,
    )
    .test('is-unique', i18n.t('customFields.duplicate'), isLabelUnique),
  value: defineOptionalText(MAX_TEXT_LENGTH),
});

/** An imported asset has no photo, and can be edited without gaining one. */
export const isPhotoRequired = asset => !asset || asset.photoKeys.length > 0;

export const buildAssetSchema = asset =>
  object({
    photoKeys: array().min(
      isPhotoRequired(asset) ? 1 : 0,
      i18n.t('validation.photoRequired'),
    ),
    name: defineRequiredText(),
    category: defineOptionalText(),
    serial: defineOptionalText(),
    assetTag: defineOptionalText(MAX_TAG_LENGTH),
    siteId: defineRequiredChoice(),
    templateId: defineRequiredChoice(),
    intervalDays: INTERVAL_SCHEMA,
    responsibleTeamId: string().nullable(),
    make: defineOptionalText(),
    model: defineOptionalText(),
    location: defineOptionalText(),
    barcodes: array(string().trim()),
    customFields: array(CUSTOM_FIELD_SCHEMA),
  });

export const buildAssetValues = (asset, sites) => ({
  photoKeys: asset?.photoKeys ?? [],
  name: asset?.name ?? '',
  category: asset?.category ?? '',
  serial: asset?.serial ?? '',
  assetTag: asset?.assetTag ?? '',
  siteId: asset?.siteId ?? (sites.length === 1 ? sites[0].id : ''),
  defaultSchedules: [],
  templateId: asset?.templateId ?? '',
  intervalDays: String(asset?.intervalDays ?? DEFAULT_INTERVAL_DAYS),
  responsibleTeamId: asset?.responsibleTeamId ?? null,
  make: asset?.make ?? '',
  model: asset?.model ?? '',
  location: asset?.location ?? '',
  barcodes: asset?.barcodes ?? [],
  customFields: asset?.customFields ?? [],
});

/** Returns `values` with `defaultSchedules`. An empty list undoes the defaults that were taken before. */
export const applyDefaultSchedules = (
  values,
  defaultSchedules,
  initialValues,
) => {
  const [primary] = defaultSchedules;
  if (!primary && values.defaultSchedules.length === 0) {
    return values;
  }
  return {
    ...values,
    defaultSchedules,
    templateId: primary?.templateId ?? initialValues.templateId,
    intervalDays:
      primary?.intervalUnit === 'day'
        ? String(primary.intervalCount)
        : initialValues.intervalDays,
  };
};

const buildScheduleFields = ({defaultSchedules, templateId, intervalDays}) => {
  const [primary, ...others] = defaultSchedules;
  if (!primary) {
    return {templateId, intervalDays};
  }
  const intervalCount =
    primary.intervalUnit === 'day' ? intervalDays : primary.intervalCount;
  return {schedules: [{...primary, templateId, intervalCount}, ...others]};
};

const listNamedFields = customFields =>
  customFields
    .filter(field => field.label)
    .map(({label, value}) => ({label, value}));

/** Takes values that the schema has cast. */
export const buildAssetBody = ({
  defaultSchedules,
  templateId,
  intervalDays,
  ...values
}) => ({
  ...values,
  ...buildScheduleFields({defaultSchedules, templateId, intervalDays}),
  barcodes: values.barcodes.filter(Boolean),
  customFields: listNamedFields(values.customFields),
});

export const ASSET_LIST_MERGERS = {
  photoKeys: mergeListChanges,
  barcodes: mergeListChanges,
  customFields: lists =>
    mergeListChanges(lists, field => buildNameKey(field.label)),
};

/** Returns what the user changed. Takes values that the schema has cast. */
export const buildAssetChanges = (earlierVersions, values) =>
  selectCorrections(
    earlierVersions.map(buildAssetBody),
    buildAssetBody(values),
  );

/** A whole new schedule is sent as a list, so that it also replaces the defaults of an earlier category. */
export const buildAssetCorrection = edit => {
  const {templateId, intervalDays, ...otherFields} = edit;
  const schedule = {
    templateId,
    intervalCount: intervalDays,
    intervalUnit: 'day',
  };
  return templateId && intervalDays
    ? {...otherFields, schedules: [schedule]}
    : edit;
};
