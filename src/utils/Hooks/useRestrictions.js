import {getReadiness, listRestrictions} from '@domain/restrictions';
import {getCurrentTime} from '@utils/clock';
import {useCurrentMinute} from './useCurrentMinute';

/**
 * Returns the current `{restrictions, readiness}` of `asset`, and re-renders as time passes.
 * Without an asset, as while it loads, `readiness` is undefined.
 */
export const useRestrictions = asset => {
  useCurrentMinute();
  if (!asset) {
    return {restrictions: [], readiness: undefined};
  }
  const restrictions = listRestrictions(asset, {at: getCurrentTime()});
  return {restrictions, readiness: getReadiness(restrictions)};
};
