import moment from 'moment';

export const MAX_DEFECT_COUNT = 20;
export const MAX_VISIT_ASSET_COUNT = 500;

// The first match applies, so "Lifting accessories" and "Scissor lifts" get the shorter interval.
const STARTER_KEYS_BY_NAME_PATTERN = [
  [/harness|lanyard|fall arrest/i, 'harness'],
  [
    /mewp|access (platform|equipment)|powered access|^access$|(scissor|boom|passenger) lift|cherry.?picker|sling|shackle|lifting (accessor|tackle|gear)/i,
    'lifting_people',
  ],
  [/lift|hoist|crane|telehandler|winch/i, 'lifting_other'],
];

/** Returns the certificate type that a lifting or access category usually needs, if it requires none. */
export const findSuggestedType = (
  {name, certificateRequirements = []},
  certificateTypes,
) => {
  const [, starterKey] =
    STARTER_KEYS_BY_NAME_PATTERN.find(([pattern]) => pattern.test(name)) ?? [];
  return starterKey && certificateRequirements.length === 0
    ? certificateTypes.find(
        type => type.starterKey === starterKey && !type.isArchived,
      )
    : undefined;
};

/** Both dates are `YYYY-MM-DD`. Returns '' if `certificateType` has no usual interval. */
export const suggestExpiryDate = (examinedOn, certificateType) =>
  examinedOn && certificateType?.intervalMonths
    ? moment(examinedOn)
        .add(certificateType.intervalMonths, 'months')
        .format(moment.HTML5_FMT.DATE)
    : '';

/**
 * @param {string} today the date at the asset's site, as `YYYY-MM-DD`
 * @returns {'voided' | 'superseded' | 'expired' | 'valid'}
 */
export const getCertificateState = (
  {voidedAt, isCurrent, expiresOn},
  today,
) => {
  if (voidedAt) {
    return 'voided';
  }
  if (!isCurrent) {
    return 'superseded';
  }
  return expiresOn < today ? 'expired' : 'valid';
};

const buildDefectBody = ({description, kind, fixBy}) => ({
  description,
  kind,
  fixBy: kind === 'timed' ? fixBy : undefined,
});

export const buildCertificateBody = ({defects, ...details}) => ({
  ...details,
  defects: defects.map(buildDefectBody),
});

/** A blank value of an exception means the visit's own. */
export const buildVisitBody = ({
  assetIds,
  exceptionsByAssetId,
  ...details
}) => ({
  ...details,
  assets: assetIds.map(assetId => {
    const {expiresOn, reference, defects} = exceptionsByAssetId[assetId] ?? {};
    return {
      assetId,
      expiresOn: expiresOn || undefined,
      reference: reference || undefined,
      defects: defects?.map(buildDefectBody),
    };
  }),
});
