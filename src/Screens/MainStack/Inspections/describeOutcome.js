import i18n from '@translations/i18n';
import {formatDay, isPast} from '@utils/dates';
import {isInService} from '@utils/describeAssetState';
import {isInspectionBlocking} from '@domain/inspectionRules';
import {findBlockingItem} from '@domain/inspectionDraft';

const buildUnusableOutcome = message => ({
  icon: 'hand-back-right-outline',
  fill: 'danger',
  title: i18n.t('assetBanner.doNotUse'),
  message,
});

const buildPassedOutcome = message => ({
  icon: 'check-bold',
  fill: 'success',
  title: i18n.t('inspectionResult.passed'),
  message,
});

const describeBlock = ({inspection, answeredItems}, name) => {
  const causeKey = findBlockingItem(answeredItems)?.item.type ?? 'condition';
  return i18n.t(
    inspection.isUnsent
      ? 'inspectionResult.blockedUnsent'
      : 'inspectionResult.blockedSent',
    {cause: i18n.t(`inspectionResult.causes.${causeKey}`, {name})},
  );
};

/**
 * Returns the `{icon, fill, title, message}` that states whether the asset may be used. Only a pass
 * of the asset's own template, on an asset that is in service, says that it is ready.
 * @param details the `details` of `useInspection`
 */
export const describeOutcome = details => {
  const {inspection, asset, site} = details;
  const name = asset?.name ?? i18n.t('inspectionResult.unknownAsset');
  const status = asset?.status ?? 'deleted';
  if (isInspectionBlocking(inspection)) {
    return buildUnusableOutcome(describeBlock(details, name));
  }
  if (asset?.isBlockUnsubmitted) {
    return buildUnusableOutcome(i18n.t('assetBanner.unsubmittedFault', {name}));
  }
  if (!isInService({status})) {
    return buildUnusableOutcome(
      i18n.t(`inspectionResult.stillBlocked.${status}`, {name}),
    );
  }
  if (inspection.templateId === asset.templateId) {
    return buildPassedOutcome(i18n.t('inspectionResult.passedHint', {name}));
  }
  if (isPast(asset.nextDueAt)) {
    return {
      icon: 'clock-alert-outline',
      fill: 'overdue',
      title: i18n.t('inspectionResult.regularOverdue'),
      message: i18n.t('inspectionResult.regularOverdueHint', {name}),
    };
  }
  const when = formatDay(asset.nextDueAt, site?.timeZone);
  return buildPassedOutcome(
    i18n.t('inspectionResult.regularDueHint', {name, when}),
  );
};
