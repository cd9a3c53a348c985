export const ASSET_SCHEDULES_ROUTE = 'AssetSchedules';
export const BULK_EDIT_ROUTE = 'BulkAssetEdit';
export const BULK_RESULT_ROUTE = 'BulkAssetResult';
