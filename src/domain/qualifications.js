/**
 * What the restriction rule knows about the user of an asset.
 *
 * @typedef {object} UserState
 * @property {string[]} requiredTypeIds the user needs any one of these types; an empty list requires none
 * @property {object[]} qualifications the user's qualifications that are not voided
 * @property {string} timeZone that of the asset's site
 */
import {getCalendarDate} from '@utils/periods';

const MAX_DATE = '9999-12-31';

export const USER_BLOCK_CODES = [
  'qualification_missing',
  'qualification_expired',
];
/** These codes restrict the user and not the asset, so they change no readiness. */
export const USER_CODES = [...USER_BLOCK_CODES, 'qualification_due'];

const getSortKey = ({expiresOn, id}) => `${expiresOn ?? MAX_DATE} ${id}`;

/** Orders qualifications by expiry, earliest first. One that never expires is last. */
export const compareByExpiry = (first, second) =>
  getSortKey(first) < getSortKey(second) ? -1 : 1;

/** Returns the qualification of a required type that expires last, or undefined. */
export const findBestQualification = ({requiredTypeIds, qualifications}) =>
  qualifications
    .filter(row => requiredTypeIds.includes(row.qualificationTypeId))
    .sort(compareByExpiry)
    .pop();

/**
 * Returns the `{code, refId?}` that restricts `user` in the period from `at` to `until`, or undefined.
 * @param {UserState} user
 */
export const findUserRestrictionCause = (user, {at, until}) => {
  if (user.requiredTypeIds.length === 0) {
    return undefined;
  }
  const qualification = findBestQualification(user);
  if (!qualification) {
    return {code: 'qualification_missing'};
  }
  const isExpiredAt = instant =>
    getCalendarDate(instant, user.timeZone) >
    (qualification.expiresOn ?? MAX_DATE);
  if (isExpiredAt(at)) {
    return {code: 'qualification_expired', refId: qualification.id};
  }
  return isExpiredAt(until)
    ? {code: 'qualification_due', refId: qualification.id}
    : undefined;
};

/** Returns the restriction by which the user may not use the asset, or undefined. */
export const findUserBlock = restrictions =>
  restrictions.find(({code}) => USER_BLOCK_CODES.includes(code));

/** Returns, earliest expiry first, the qualification of each user and type that expires last. */
export const listCurrentQualifications = qualifications => {
  const entries = [...qualifications]
    .sort(compareByExpiry)
    .map(row => [`${row.userId} ${row.qualificationTypeId}`, row]);
  return [...new Map(entries).values()].sort(compareByExpiry);
};

/** Returns the users who hold a qualification of one of `typeIds` that is valid on the date `today`. */
export const listQualifiedUserIds = (qualifications, {typeIds, today}) => {
  const validRows = qualifications.filter(
    ({qualificationTypeId, expiresOn}) =>
      typeIds.includes(qualificationTypeId) && today <= (expiresOn ?? MAX_DATE),
  );
  return [...new Set(validRows.map(row => row.userId))];
};
