/** What an import does with a row, and the field of the result that counts such rows. */
export const IMPORT_ACTIONS = {
  create: {icon: 'plus', fill: 'success', countKey: 'createdCount'},
  update: {icon: 'pencil-outline', fill: 'primary', countKey: 'updatedCount'},
  remove: {icon: 'minus', fill: 'overdue', countKey: 'removedCount'},
  keep: {icon: 'equal', fill: 'neutral', countKey: 'unchangedCount'},
};
