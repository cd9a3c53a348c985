import {isArchived} from '@domain/restrictions';
import i18n from '@translations/i18n';

const getContext = asset => {
  // `lastCheckAt` without `lastCheck` is an imported pass.
  if (asset.lastCheckAt && !asset.lastCheck) {
    return 'imported';
  }
  return isArchived(asset) ? 'archived' : undefined;
};

/** Explains why no inspection of `asset` is listed. */
export const describeEmptyHistory = asset =>
  i18n.t('inspectionList.emptyHint', {context: getContext(asset)});
