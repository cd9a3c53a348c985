/** The blocks that begin by the clock: an expiry, the start of a requirement, and a defect's repair date. */

/** Returns the first instant at which the type is required and no certificate of it is valid. */
export const getCertificateBlockMs = ({requiredAt, expiresAt}) =>
  requiredAt
    ? Math.max(Date.parse(requiredAt), Date.parse(expiresAt ?? requiredAt))
    : Infinity;

/** Returns the `refId` of the restrictions that an entry of `asset.certificates` causes. */
export const getCertificateRefId = ({certificateId, certificateTypeId}) =>
  certificateId ?? certificateTypeId;

export const findCertificateSummary = ({certificates = []}, refId) =>
  certificates.find(summary => getCertificateRefId(summary) === refId);

const getExpiryMs = ({expiresAt, requiredAt}) =>
  Date.parse(expiresAt ?? requiredAt);

/** Returns the entry of `asset.certificates` that expires first. A missing certificate counts from when it is required. */
export const findEarliestCertificate = ({certificates = []}) =>
  certificates
    .filter(summary => summary.expiresAt ?? summary.requiredAt)
    .sort((first, second) => getExpiryMs(first) - getExpiryMs(second))[0];

export const getCertificateDueMs = asset => {
  const summary = findEarliestCertificate(asset);
  return summary ? getExpiryMs(summary) : null;
};

const getIssueBlockMs = ({blocksAt}) =>
  blocksAt ? Date.parse(blocksAt) : Infinity;

export const isIssueBlocking = (issue, at) =>
  issue.isBlocking || at >= getIssueBlockMs(issue);

/** Returns the start of the earliest timed block of `asset`, past or future, or null if it has none. */
export const getBlockedFromMs = ({certificates = [], openIssues = []}) => {
  const earliestMs = Math.min(
    ...certificates.map(getCertificateBlockMs),
    ...openIssues.map(getIssueBlockMs),
  );
  return earliestMs === Infinity ? null : earliestMs;
};

/** Returns `{status, statusChangedAt}`: the pulled values, unless a timed block has begun by `at`. */
export const getAssetStatus = (asset, {at}) => {
  const {status, statusChangedAt} = asset;
  const blockedFromMs = getBlockedFromMs(asset) ?? Infinity;
  return ['available', 'on_loan'].includes(status) && at >= blockedFromMs
    ? {
        status: 'out_of_service',
        statusChangedAt: new Date(blockedFromMs).toISOString(),
      }
    : {status, statusChangedAt};
};
