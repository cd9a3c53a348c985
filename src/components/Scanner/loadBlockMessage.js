import {getReadiness, listRestrictions} from '@domain/restrictions';
import {getRecord} from '@sync/queries/records';
import i18n from '@translations/i18n';
import {getCurrentTime} from '@utils/clock';
import {describeRestriction} from '@utils/describeRestriction';

/** Resolves to "Do not use" and its reason, or to undefined if `asset` is not blocked. */
export const loadBlockMessage = async (database, asset) => {
  const restrictions = listRestrictions(asset, {at: getCurrentTime()});
  if (getReadiness(restrictions) !== 'blocked') {
    return undefined;
  }
  const [block] = restrictions;
  const issue = await getRecord(database, 'issue', block.refId);
  return i18n.t('scanner.doNotUse', {
    reason: describeRestriction(block, {asset, issues: issue ? [issue] : []}),
  });
};
