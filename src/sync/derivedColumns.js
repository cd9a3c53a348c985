/** The columns of `records` that lists filter and sort on. They are not generated columns, which no index covers. */
import {getReadyUntilMs} from '@domain/restrictions';
import {getBlockedFromMs, getCertificateDueMs} from '@domain/timedBlocks';
import {buildSortKey} from '@utils/naturalOrder';
import {buildSearchText} from '@utils/searchText';

const SEARCH_FIELD_NAMES = [
  'name',
  'assetTag',
  'serial',
  'category',
  'make',
  'model',
  'location',
  'description',
  'email',
];

const COMMON_COLUMNS = {
  search_text: record => buildSearchText(record, SEARCH_FIELD_NAMES),
  sort_key: ({name, assetTag}) =>
    name ? buildSortKey(name, assetTag ?? '') : '',
  name: record => record.name,
  status: record => record.status,
  category: record => record.category,
  site_id: record => record.siteId,
  asset_id: record => record.assetId,
  template_id: record => record.templateId,
  assignee_id: record => record.assigneeUserId ?? record.teamId,
  due_at_ms: record => Date.parse(record.dueAt ?? record.nextDueAt) || null,
};

const ASSET_COLUMNS = {
  ready_until_ms: getReadyUntilMs,
  blocked_from_ms: getBlockedFromMs,
  certificate_due_ms: getCertificateDueMs,
  is_on_loan: asset => (asset.loanDueAt ? 1 : 0),
  tag_key: asset => buildSortKey(asset.assetTag ?? ''),
  location_key: asset => buildSortKey(asset.location ?? ''),
};

export const DERIVED_COLUMN_NAMES = [
  ...Object.keys(COMMON_COLUMNS),
  ...Object.keys(ASSET_COLUMNS),
];

/** Returns the values in the order of `DERIVED_COLUMN_NAMES`. */
export const deriveColumnValues = (entity, record) => [
  ...Object.values(COMMON_COLUMNS).map(
    deriveValue => deriveValue(record) ?? null,
  ),
  ...Object.values(ASSET_COLUMNS).map(deriveValue =>
    entity === 'asset' ? deriveValue(record) : null,
  ),
];
