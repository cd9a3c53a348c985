import {findBestQualification} from '@domain/qualifications';
import i18n from '@translations/i18n';
import {formatPeriodDate} from './periods';

/** "IPAF PAL card or PASMA card" */
export const describeAlternatives = (typeIds, typesById) =>
  typeIds
    .map(id => typesById[id]?.name ?? i18n.t('qualifications.unknownType'))
    .join(i18n.t('qualifications.alternativeSeparator'));

/**
 * Returns one sentence, such as "Your IPAF PAL card expired on 4 Mar 2026."
 * @param user a result of `useUserStates`
 */
export const describeUserRestriction = ({code}, user) => {
  const qualification = findBestQualification(user);
  const typeIds = qualification
    ? [qualification.qualificationTypeId]
    : user.requiredTypeIds;
  // The device lacks the scope that holds the qualifications, so the server may have one.
  const key =
    user.isUnsynced && !qualification ? 'qualification_unknown' : code;
  return i18n.t(`restrictions.${key}`, {
    context: user.isCurrentUser ? 'own' : undefined,
    name: user.name,
    types: describeAlternatives(typeIds, user.typesById),
    date: qualification && formatPeriodDate(qualification.expiresOn),
  });
};

/** "IPAF PAL card, valid to 4 Mar 2027" */
export const describeDueQualification = user => {
  const {qualificationTypeId, expiresOn} = findBestQualification(user);
  return i18n.t('loanRestrictions.qualification', {
    types: describeAlternatives([qualificationTypeId], user.typesById),
    date: formatPeriodDate(expiresOn),
  });
};
