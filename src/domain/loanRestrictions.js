/** The restrictions that a borrower reads before signing, which are then stored on the loan. */
import i18n from '@translations/i18n';
import {describeDueQualification} from '@utils/describeQualification';
import {getRestrictionLevel} from './restrictions';
import {findCertificateSummary} from './timedBlocks';

/**
 * Returns the `restrictions` that do not refuse a loan. That of an issue, certificate or qualification has its `description`.
 * @param {object[]} issues the open issue records on this device
 */
export const listShownRestrictions = (restrictions, issues, user, asset = {}) =>
  restrictions
    .filter(restriction => getRestrictionLevel(restriction) !== 'blocking')
    .map(({code, level, refId}) => ({
      code,
      level,
      refId,
      description:
        code === 'qualification_due'
          ? describeDueQualification(user)
          : (issues.find(issue => issue.id === refId)?.description ??
            findCertificateSummary(asset, refId)?.typeName),
    }));

/** Returns the id of the template whose inspection clears `restriction`, or undefined if none does. */
export const findRequiredTemplateId = (asset, restriction) =>
  [...(asset.schedules ?? []), ...(asset.oneOffAssignments ?? [])].find(
    ({id}) => id === restriction.refId,
  )?.templateId;

/** The sentence has no relative date, so the loan record repeats exactly what was signed. */
export const describeLoanRestriction = ({code, description}, assetTag) =>
  i18n.t([`loanRestrictions.codes.${code}`, 'loanRestrictions.codes.unknown'], {
    context: description ? 'described' : undefined,
    tag: assetTag,
    description: description?.replace(/\.$/, ''),
  });
