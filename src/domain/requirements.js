/**
 * A requirement is one condition that an asset must meet, whether or not it does.
 *
 * @typedef {object} Requirement
 * @property {string} key
 * @property {'draft' | 'certificate' | 'missing' | 'issue' | 'schedule' | 'oneOffAssignment' | 'qualification'} kind
 * @property {object} [record] the asset's entry for the issue, schedule or assignment, or the `UserState`
 * @property {string[]} codes the codes of the restrictions that it causes
 * @property {'blocking' | 'check_required' | 'advisory' | 'met'} level
 * @property {boolean} [isSuspended] true for a schedule that becomes due when the asset's block ends
 */
import {USER_CODES} from './qualifications';
import {getRestrictionLevel} from './restrictions';
import {getCertificateRefId} from './timedBlocks';

/** With one of these restrictions the asset's schedules are not running, or cannot be read. */
const CODES_WITHOUT_REQUIREMENTS = ['archived', 'unknown'];
/** The end of one of these restrictions makes the primary schedule due, whatever its date. */
const REINSPECTION_CODES = ['blocking_issue', 'asset_missing'];
const LEVEL_ORDER = ['blocking', 'check_required', 'advisory', 'met'];

const getMostSevereLevel = restrictions => {
  const levels = restrictions.map(getRestrictionLevel);
  return LEVEL_ORDER.find(level => levels.includes(level)) ?? 'met';
};

const listRecordRequirements = (kind, records, restrictions) =>
  records.map(record => {
    const ownRestrictions = restrictions.filter(
      ({refId}) => refId === record.id,
    );
    return {
      key: record.id,
      kind,
      record,
      codes: ownRestrictions.map(({code}) => code),
      level: getMostSevereLevel(ownRestrictions),
    };
  });

const listScheduleRequirements = (schedules, restrictions) => {
  const [primary, ...others] = listRecordRequirements(
    'schedule',
    schedules,
    restrictions,
  );
  const isSuspended = restrictions.some(
    ({code, isDraft}) => REINSPECTION_CODES.includes(code) && !isDraft,
  );
  return [{...primary, isSuspended}, ...others];
};

/** A block that only this device has stored has no issue on the asset yet. */
const listLocalRequirements = restrictions =>
  restrictions
    .filter(({code, refId}) => code === 'blocking_issue' && !refId)
    .map(({code, level, isDraft}) => {
      const kind = isDraft ? 'draft' : 'issue';
      return {key: kind, kind, codes: [code], level};
    });

const listUserRequirements = (user, restrictions) => {
  if (!user?.requiredTypeIds.length) {
    return [];
  }
  const ownRestrictions = restrictions.filter(({code}) =>
    USER_CODES.includes(code),
  );
  return [
    {
      key: 'qualification',
      kind: 'qualification',
      record: user,
      codes: ownRestrictions.map(({code}) => code),
      level: getMostSevereLevel(ownRestrictions),
    },
  ];
};

const listMissingRequirements = restrictions =>
  restrictions
    .filter(({code}) => code === 'asset_missing')
    .map(({code, level}) => ({
      key: code,
      kind: 'missing',
      codes: [code],
      level,
    }));

/**
 * Returns the requirements of `asset`, most severe first.
 * @param restrictions the result of `listRestrictions` for `asset` and the optional `user`
 * @returns {Requirement[]}
 */
export const listRequirements = (asset, restrictions, user) => {
  if (
    restrictions.some(({code}) => CODES_WITHOUT_REQUIREMENTS.includes(code))
  ) {
    return [];
  }
  const {openIssues = [], schedules, oneOffAssignments = []} = asset;
  const certificates = (asset.certificates ?? []).map(summary => ({
    ...summary,
    id: getCertificateRefId(summary),
  }));
  return [
    ...listMissingRequirements(restrictions),
    ...listLocalRequirements(restrictions),
    ...listRecordRequirements('issue', openIssues, restrictions),
    ...listRecordRequirements('certificate', certificates, restrictions),
    ...listScheduleRequirements(schedules, restrictions),
    ...listRecordRequirements(
      'oneOffAssignment',
      oneOffAssignments,
      restrictions,
    ),
    ...listUserRequirements(user, restrictions),
  ].sort(
    (first, second) =>
      LEVEL_ORDER.indexOf(first.level) - LEVEL_ORDER.indexOf(second.level),
  );
};
