import {getReadiness, listRestrictions} from '@domain/restrictions';
import {getRecord} from '@sync/queries/records';
import i18n from '@translations/i18n';
import {getCurrentTime} from '@utils/clock';
import {describeRestriction} from '@utils/describeRestriction';

/** Resolves to the `Banner` props that say "Do not use" and why, or to undefined if `asset` is not blocked. */
export const loadBlockFeedback = async (database, asset) => {
  const restrictions = listRestrictions(asset, {at: getCurrentTime()});
  if (getReadiness(restrictions) !== 'blocked') {
    return undefined;
  }
  const [block] = restrictions;
  const issue = await getRecord(database, 'issue', block.refId);
  const message = i18n.t('scanner.doNotUse', {
    reason: describeRestriction(block, {asset, issues: issue ? [issue] : []}),
  });
  return {tone: 'danger', icon: 'cancel', message};
};

/** Returns the `Banner` props that say why a picker did not add an asset. */
export const buildRefusalFeedback = ({assetTag}, reason) => ({
  tone: 'danger',
  icon: 'cancel',
  title: i18n.t('scanner.notAdded', {assetTag}),
  message: reason,
});
