import {READINESS_STYLES} from '@components/Badges/ReadinessBadge';
import {countsAsPass, getInspectionOutcome} from '@domain/inspectionOutcome';
import {findBlockingItem, isInspectionBlocking} from '@domain/inspectionRules';
import {getReadiness} from '@domain/restrictions';
import i18n from '@translations/i18n';
import {describeReadiness} from '@utils/describeRestriction';

const buildBlockedOutcome = message => ({
  icon: 'hand-back-right-outline',
  fill: 'danger',
  title: i18n.t('readiness.blocked'),
  message,
});

const buildCautionOutcome = (title, message) => ({
  ...READINESS_STYLES.check_required,
  title,
  message,
});

const buildUnauthorisedOutcome = reason => ({
  ...READINESS_STYLES.unauthorised,
  title: i18n.t('readiness.unauthorised'),
  message: i18n.t('inspectionResult.unauthorised', {reason}),
});

const describeBlock = ({inspection, asset, answeredItems}) => {
  const name = asset?.name ?? i18n.t('inspectionResult.unknownAsset');
  const causeKey = findBlockingItem(answeredItems)?.item.type ?? 'condition';
  return i18n.t(
    inspection.isUnsent
      ? 'inspectionResult.blockedUnsent'
      : 'inspectionResult.blockedSent',
    {cause: i18n.t(`inspectionResult.causes.${causeKey}`, {name})},
  );
};

/** Describes a pass of an asset that is in date. */
const describePass = ({failedItemLabels = [], isUnsent}, openIssueCount) => {
  const count = failedItemLabels.length;
  if (count > 0) {
    return buildCautionOutcome(
      i18n.t('inspectionResult.passedWithFailures', {count}),
      i18n.t(
        isUnsent
          ? 'inspectionResult.failuresUnsent'
          : 'inspectionResult.failuresSent',
        {count},
      ),
    );
  }
  return {
    icon: 'check-bold',
    fill: 'success',
    title: i18n.t('inspectionResult.passed'),
    message: i18n.t('inspectionResult.inDate', {count: openIssueCount}),
  };
};

/**
 * Returns the `{icon, fill, title, message}` of the result screen. It is green only if the
 * inspection passed in full and the asset is now in date.
 * @param details the `details` of `useInspection`, and optionally `templatesById`
 * @param restrictions the current restrictions of `details.asset`, most severe first
 * @param {string} [userBlockReason] why the current user is not authorised to use the asset
 */
export const describeOutcome = (details, restrictions, userBlockReason) => {
  const {inspection, asset, site, templatesById} = details;
  if (isInspectionBlocking(inspection)) {
    return buildBlockedOutcome(describeBlock(details));
  }
  if (!asset) {
    return buildBlockedOutcome(i18n.t('inspectionResult.assetDeleted'));
  }

  const readiness = getReadiness(restrictions);
  const describeCause = key =>
    i18n.t(key, {
      name: asset.name,
      reason: describeReadiness(restrictions, {
        asset,
        templatesById,
        timeZone: site?.timeZone,
      }),
    });
  if (readiness === 'blocked') {
    return buildBlockedOutcome(describeCause('inspectionResult.stillBlocked'));
  }
  if (!countsAsPass(inspection)) {
    const key = `inspectionResult.${getInspectionOutcome(inspection)}`;
    return buildCautionOutcome(
      i18n.t(`${key}.title`),
      i18n.t(`${key}.message`),
    );
  }
  if (readiness === 'check_required') {
    return buildCautionOutcome(
      i18n.t('inspectionResult.inspectionRequired.title'),
      describeCause('inspectionResult.inspectionRequired.message'),
    );
  }
  const openIssues = restrictions.filter(({code}) => code === 'open_issue');
  const outcome = describePass(inspection, openIssues.length);
  return userBlockReason && outcome.fill === 'success'
    ? buildUnauthorisedOutcome(userBlockReason)
    : outcome;
};
