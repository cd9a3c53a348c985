/** Only assets need these two indexes, and a shared device holds up to two copies of every assignment. */
export const LIMIT_INDEXES_TO_ASSETS = [
  'DROP INDEX records_by_name',
  'DROP INDEX records_by_due_time',
  "CREATE INDEX records_by_name ON device_records (entity, sort_key, id, scope, status, ready_until_ms, blocked_from_ms, is_on_loan, site_id, category, search_text) WHERE entity = 'asset'",
  "CREATE INDEX records_by_due_time ON device_records (entity, due_at_ms, status, scope) WHERE entity = 'asset' AND due_at_ms IS NOT NULL",
  `INSERT INTO sqlite_stat1 VALUES
    ('device_records', 'records_by_name', '10000 10000 1 1 1 1 1 1 1 1 1 1'),
    ('device_records', 'records_by_due_time', '10000 10000 2 1 1')`,
  'ANALYZE sqlite_schema',
];
