export const BACKUPS_ROUTE = 'Backups';
