import {
  findCertificateSummary,
  getCertificateBlockMs,
} from '@domain/timedBlocks';
import i18n from '@translations/i18n';
import {formatDate} from './dates';

/** Returns the sentence for a `certificate_*` restriction of `asset`. */
export const describeCertificateRestriction = (
  {code, refId},
  {asset, timeZone},
) => {
  const summary = findCertificateSummary(asset, refId);
  return i18n.t(`restrictions.${code}`, {
    name: summary.typeName,
    date:
      code === 'certificate_expired'
        ? formatDate(summary.expiresOn)
        : formatDate(getCertificateBlockMs(summary) - 1, timeZone),
  });
};
