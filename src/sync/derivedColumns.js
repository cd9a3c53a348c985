/** The columns of `records` that lists filter and sort on, and that SQLite cannot compute. */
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

const ASSET_COLUMNS = {
  ready_until_ms: getReadyUntilMs,
  blocked_from_ms: getBlockedFromMs,
  certificate_due_ms: getCertificateDueMs,
  is_on_loan: asset => (asset.loanDueAt ? 1 : 0),
  tag_key: asset => buildSortKey(asset.assetTag ?? ''),
  location_key: asset => buildSortKey(asset.location ?? ''),
};

export const DERIVED_COLUMN_NAMES = [
  'search_text',
  'sort_key',
  ...Object.keys(ASSET_COLUMNS),
];

/** Returns the values in the order of `DERIVED_COLUMN_NAMES`. */
export const deriveColumnValues = (entity, record) => [
  buildSearchText(record, SEARCH_FIELD_NAMES),
  record.name ? buildSortKey(record.name, record.assetTag ?? '') : null,
  ...Object.values(ASSET_COLUMNS).map(deriveValue =>
    entity === 'asset' ? deriveValue(record) : null,
  ),
];
