export const ASSET_SCHEDULES_ROUTE = 'AssetSchedules';
