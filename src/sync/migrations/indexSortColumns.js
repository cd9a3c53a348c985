/** Adds the columns that the Assets screen sorts on, so that a sort reads only the index. */
export const INDEX_SORT_COLUMNS = [
  'DROP INDEX records_by_name',
  "CREATE INDEX records_by_name ON device_records (entity, sort_key, id, scope, status, ready_until_ms, blocked_from_ms, is_on_loan, site_id, category, search_text, location_key, due_at_ms, certificate_due_ms) WHERE entity = 'asset'",
  "INSERT INTO sqlite_stat1 VALUES ('device_records', 'records_by_name', '10000 10000 1 1 1 1 1 1 1 1 1 1 1 1 1')",
  'ANALYZE sqlite_schema',
];
