/** derivedColumns.js computes the new columns. */
export const ADD_SORT_KEYS = [
  'ALTER TABLE records ADD sort_key TEXT',
  'ALTER TABLE records ADD tag_key TEXT',
  'ALTER TABLE records ADD location_key TEXT',
  'ALTER TABLE records ADD certificate_due_ms INTEGER',
  'ALTER TABLE records ADD is_on_loan INTEGER',
  'DROP INDEX records_by_name',
  'CREATE INDEX records_by_name ON records (entity, sort_key, id, status, ready_until_ms, blocked_from_ms, is_on_loan, site_id, category, search_text)',
  "CREATE INDEX records_assets_in_tag_order ON records (entity, tag_key) WHERE entity = 'asset'",
];
