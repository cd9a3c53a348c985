export const WRITE_OFF_ICONS = {
  lost: 'map-marker-question-outline',
  stolen: 'shield-alert-outline',
  destroyed: 'delete-forever-outline',
};
