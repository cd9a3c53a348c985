import i18n from '@translations/i18n';
import {getCurrentTime} from '@utils/clock';
import {describeUnavailability} from './loanRules';
import {isArchived, listRestrictions} from './restrictions';

/** Returns why a picker refuses `asset`, or undefined if it accepts it. */
export const describePickRefusal = (asset, {isForLoan}) => {
  if (isForLoan) {
    return describeUnavailability(
      asset,
      listRestrictions(asset, {at: getCurrentTime()}),
    );
  }
  return isArchived(asset)
    ? i18n.t('scanner.archived', {name: asset.name})
    : undefined;
};

export const addIds = (ids, addedIds) => [...new Set([...ids, ...addedIds])];

export const removeId = (ids, removedId) => ids.filter(id => id !== removedId);
