import {getRestrictionLevel} from '@domain/restrictions';

const ICONS_BY_LEVEL = {
  blocking: 'cancel',
  check_required: 'clipboard-alert-outline',
  advisory: 'alert-outline',
};

export const getRestrictionIcon = restriction =>
  ICONS_BY_LEVEL[getRestrictionLevel(restriction)];
