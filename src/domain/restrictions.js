/**
 * The app's only decision on whether an asset may be used. The server's `list_restrictions`
 * is the same rule, and both are tested on test/rule-cases.json.
 *
 * @typedef {object} Restriction
 * @property {string} code
 * @property {'blocking' | 'check_required' | 'advisory'} level
 * @property {string} [refId] the id of the record that causes it, or of the type of one that is missing
 * @property {boolean} [isDraft] set when the cause is an unsubmitted draft on this device
 */
import {listOverlappingPeriods} from './bookedPeriods';
import {findUserRestrictionCause, USER_CODES} from './qualifications';
import {
  getCertificateBlockMs,
  getCertificateRefId,
  isIssueBlocking,
} from './timedBlocks';

export const ASSET_STATUSES = [
  'available',
  'on_loan',
  'out_of_service',
  'archived',
];
export const READINESS_VALUES = ['blocked', 'check_required', 'ready'];

/** Without `until`, an expiry within this period is advisory. */
const ADVISORY_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

const LEVEL_BY_CODE = {
  archived: 'blocking',
  blocking_issue: 'blocking',
  asset_missing: 'blocking',
  certificate_missing: 'blocking',
  certificate_expired: 'blocking',
  unknown: 'blocking',
  qualification_missing: 'blocking',
  qualification_expired: 'blocking',
  never_inspected: 'check_required',
  inspection_overdue: 'check_required',
  reinspection_due: 'check_required',
  open_issue: 'advisory',
  certificate_due: 'advisory',
  qualification_due: 'advisory',
  reserved: 'advisory',
};
const CODES = Object.keys(LEVEL_BY_CODE);
const LEVELS = ['blocking', 'check_required', 'advisory'];
const INTERVAL_UNITS = ['shift', 'day', 'month', 'meter'];
const DUE_REASONS = [
  'first_check',
  'interval',
  'rescheduled',
  'lapsed',
  'reinspection',
  'meter_reached',
];
/** With one of these a schedule is overdue, whatever its `nextDueAt`. */
const OVERDUE_REASONS = ['lapsed', 'meter_reached'];

const buildRestriction = (code, details) => ({
  code,
  level: LEVEL_BY_CODE[code],
  ...details,
});

const buildRestrictionsFor = (code, records) =>
  records.map(({id}) => buildRestriction(code, {refId: id}));

const buildCertificateRestrictions = (code, summaries) =>
  summaries.map(summary =>
    buildRestriction(code, {refId: getCertificateRefId(summary)}),
  );

/** False for a record from a server that is older or newer than this version of the app. */
const isSupportedAsset = ({status, schedules = []}) =>
  ASSET_STATUSES.includes(status) &&
  schedules.length > 0 &&
  schedules.every(
    ({intervalUnit, dueReason}) =>
      INTERVAL_UNITS.includes(intervalUnit) && DUE_REASONS.includes(dueReason),
  );

export const isArchived = asset => asset.status === 'archived';

const listIssueBlocks = ({openIssues = [], localBlock}, at) => {
  const blockingIssues = openIssues.filter(issue => isIssueBlocking(issue, at));
  // An unsent record may set `localBlock` as well as add its issue, which is one cause.
  return localBlock && blockingIssues.length === 0
    ? [buildRestriction('blocking_issue')]
    : buildRestrictionsFor('blocking_issue', blockingIssues);
};

const listCertificateBlocks = ({certificates = []}, at) => {
  const blocking = certificates.filter(
    summary => at >= getCertificateBlockMs(summary),
  );
  return [
    ...buildCertificateRestrictions(
      'certificate_missing',
      blocking.filter(({certificateId}) => !certificateId),
    ),
    ...buildCertificateRestrictions(
      'certificate_expired',
      blocking.filter(({certificateId}) => certificateId),
    ),
  ];
};

const listBlockingRestrictions = (asset, at) => {
  const submittedBlocks = [
    ...listIssueBlocks(asset, at),
    ...listCertificateBlocks(asset, at),
  ];
  const hasUnknownCause =
    asset.status === 'out_of_service' &&
    submittedBlocks.length === 0 &&
    !asset.missingSince &&
    !asset.isBlockUnsubmitted;
  const hasDraftBlock = asset.blockingDraftKey || asset.isBlockUnsubmitted;
  return [
    isArchived(asset) && buildRestriction('archived'),
    asset.missingSince && buildRestriction('asset_missing'),
    ...submittedBlocks,
    hasDraftBlock && buildRestriction('blocking_issue', {isDraft: true}),
    (hasUnknownCause || !isSupportedAsset(asset)) &&
      buildRestriction('unknown'),
  ].filter(Boolean);
};

const listInspectionRestrictions = (
  {schedules = [], oneOffAssignments = []},
  at,
) => [
  ...buildRestrictionsFor(
    'never_inspected',
    schedules.filter(({lastPassedAt}) => !lastPassedAt),
  ),
  ...buildRestrictionsFor(
    'inspection_overdue',
    schedules.filter(
      ({nextDueAt, dueReason}) =>
        OVERDUE_REASONS.includes(dueReason) ||
        (nextDueAt && at > Date.parse(nextDueAt)),
    ),
  ),
  ...buildRestrictionsFor(
    'inspection_overdue',
    oneOffAssignments.filter(({dueAt}) => at > Date.parse(dueAt)),
  ),
  ...buildRestrictionsFor(
    'reinspection_due',
    schedules.slice(0, 1).filter(({dueReason}) => dueReason === 'reinspection'),
  ),
];

const listAdvisoryRestrictions = (
  {openIssues = [], certificates = []},
  at,
  until,
) => [
  ...buildRestrictionsFor(
    'open_issue',
    openIssues.filter(issue => !isIssueBlocking(issue, at)),
  ),
  ...buildCertificateRestrictions(
    'certificate_due',
    certificates.filter(summary => {
      const blockMs = getCertificateBlockMs(summary);
      return at < blockMs && blockMs <= until;
    }),
  ),
];

const listUserRestrictions = (user, period) => {
  const cause = user && findUserRestrictionCause(user, period);
  return cause ? [buildRestriction(cause.code, cause)] : [];
};

const listLoanRestrictions = (asset, at, intendedLoan) =>
  intendedLoan &&
  listOverlappingPeriods(asset, {at, ...intendedLoan}).length > 0
    ? [buildRestriction('reserved')]
    : [];

/**
 * Returns every restriction of `asset`, most severe first.
 * @param {number} options.at the instant to evaluate, in milliseconds
 * @param {number} [options.until] the end of the intended period of use
 * @param {import('./qualifications').UserState} [options.user] adds the restrictions of that user
 * @param {{until: number, ownPeriods: object[]}} [options.intendedLoan] adds `reserved` if it overlaps another user's booking
 * @returns {Restriction[]}
 */
export const listRestrictions = (
  asset,
  {at, until = at + ADVISORY_PERIOD_MS, user, intendedLoan},
) =>
  [
    ...listBlockingRestrictions(asset, at),
    ...listInspectionRestrictions(asset, at),
    ...listAdvisoryRestrictions(asset, at, until),
    ...listUserRestrictions(user, {at, until}),
    ...listLoanRestrictions(asset, at, intendedLoan),
  ].sort(
    (first, second) => CODES.indexOf(first.code) - CODES.indexOf(second.code),
  );

export const excludeUserRestrictions = restrictions =>
  restrictions.filter(({code}) => !USER_CODES.includes(code));

/** A restriction with a code or level that this version does not support counts as blocking. */
export const getRestrictionLevel = ({code, level}) =>
  CODES.includes(code) && LEVELS.includes(level) ? level : 'blocking';

/** @returns {'blocked' | 'check_required' | 'ready'} */
export const getReadiness = restrictions => {
  const levels = excludeUserRestrictions(restrictions).map(getRestrictionLevel);
  if (levels.includes('blocking')) {
    return 'blocked';
  }
  return levels.includes('check_required') ? 'check_required' : 'ready';
};

/** Returns the restriction that best explains the readiness, or undefined if there is none. */
export const findMainRestriction = restrictions => {
  const [mostSevere] = restrictions;
  // A reinspection is due at once, so it is also overdue, which is the less specific reason.
  const reinspection = restrictions.find(
    ({code, level}) =>
      code === 'reinspection_due' && level === mostSevere.level,
  );
  return reinspection ?? mostSevere;
};

export const getAssetReadiness = (asset, {at}) =>
  getReadiness(listRestrictions(asset, {at}));

export const isBlocked = (asset, {at}) =>
  getAssetReadiness(asset, {at}) === 'blocked';

/** True if `restrictions` block the asset for a reason other than a draft on this device. */
export const hasSubmittedBlock = restrictions =>
  getReadiness(restrictions.filter(({isDraft}) => !isDraft)) === 'blocked';

/** Returns the earliest due time of an asset's schedules and one-off assignments, or Infinity if none has one. */
export const getNextDueMs = ({schedules = [], oneOffAssignments = []}) =>
  Math.min(
    ...schedules
      .filter(({nextDueAt}) => nextDueAt)
      .map(({nextDueAt}) => Date.parse(nextDueAt)),
    ...oneOffAssignments.map(({dueAt}) => Date.parse(dueAt)),
  );

/**
 * Returns the last instant at which `asset` is `ready`, in milliseconds: 0 if it requires
 * an inspection at every instant, and null if it is blocked. Lists filter on this value,
 * and on `getBlockedFromMs`, which it ignores.
 */
export const getReadyUntilMs = asset => {
  // No due date has passed at instant 0, which leaves the restrictions that ignore the clock.
  const readiness = getAssetReadiness(asset, {at: 0});
  if (readiness !== 'ready') {
    return readiness === 'blocked' ? null : 0;
  }
  return getNextDueMs(asset);
};
