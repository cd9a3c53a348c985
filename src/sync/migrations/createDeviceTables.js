const INSERT_NEW_BARCODES =
  "INSERT INTO asset_barcodes SELECT DISTINCT new.id, value FROM json_each(new.data, '$.barcodes');";
const DELETE_OLD_BARCODES =
  'DELETE FROM asset_barcodes WHERE asset_id = old.id;';

/**
 * Without statistics, SQLite assumes that `entity = ?` matches ten rows, and scans an entity where it could look
 * up a key. These are fixed results of ANALYZE (sqlite.org/lang_analyze.html) for a large register: the size of
 * each index, then the number of rows for each prefix of its columns. A new index on `device_records` needs a row.
 */
const STORE_INDEX_STATISTICS = [
  'ANALYZE sqlite_schema',
  `INSERT INTO sqlite_stat1 SELECT 'device_records', * FROM (VALUES
    ('sqlite_autoindex_device_records_1', '30000 10000 1 1'),
    ('records_by_name', '30000 10000 1 1 1 1 1 1 1 1 1 1'),
    ('records_by_asset', '20000 10000 2 1 1 1'),
    ('records_by_due_time', '30000 10000 2 1 1'),
    ('records_with_sent_overlays', '10 2'),
    ('records_assignments', '10000 10000 2 1 1 1 1 1 1'),
    ('records_assignments_by_assignee', '10000 10000 20 1 1 1 1 1'),
    ('records_assets_by_category', '10000 10000 500 500'),
    ('records_assets_in_tag_order', '10000 10000 1'),
    ('records_assets_by_tag', '10000 10000 1'),
    ('records_assets_by_serial', '10000 10000 1'),
    ('records_shifts_by_start', '10000 10000 20'))`,
  'ANALYZE sqlite_schema',
];

/** Each `device_` table holds the rows of all users. userDatabase.js defines the part that one user reads. */
export const CREATE_DEVICE_TABLES = [
  // See scopeStates.js.
  `CREATE TABLE scopes (
    name TEXT PRIMARY KEY,
    cursor TEXT,
    epoch TEXT,
    is_full_pull INTEGER NOT NULL DEFAULT 0,
    last_synced_at_ms INTEGER,
    pulled_at_ms INTEGER NOT NULL
  )`,
  // `server_data` is the pulled record and `data` is that record with overlays applied.
  // overlayRemoval.js sets `sent_overlays`. derivedColumns.js computes `search_text` to `due_at_ms`.
  `CREATE TABLE device_records (
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    scope TEXT NOT NULL,
    is_obsolete INTEGER NOT NULL DEFAULT 0,
    search_text TEXT NOT NULL DEFAULT '',
    sort_key TEXT,
    tag_key TEXT,
    location_key TEXT,
    ready_until_ms INTEGER,
    blocked_from_ms INTEGER,
    certificate_due_ms INTEGER,
    is_on_loan INTEGER,
    name TEXT COLLATE NOCASE,
    status TEXT,
    category TEXT COLLATE NOCASE,
    site_id TEXT,
    asset_id TEXT,
    template_id TEXT,
    assignee_id TEXT,
    due_at_ms INTEGER,
    sent_overlays TEXT,
    data TEXT NOT NULL,
    server_data TEXT,
    PRIMARY KEY (entity, id, scope)
  )`,
  // An index includes `scope` so that a user's filter does not read the table.
  'CREATE INDEX records_by_name ON device_records (entity, sort_key, id, scope, status, ready_until_ms, blocked_from_ms, is_on_loan, site_id, category, search_text)',
  'CREATE INDEX records_by_asset ON device_records (entity, asset_id, due_at_ms, id, scope) WHERE asset_id IS NOT NULL',
  'CREATE INDEX records_by_due_time ON device_records (entity, due_at_ms, status, scope) WHERE due_at_ms IS NOT NULL',
  'CREATE INDEX records_with_sent_overlays ON device_records (scope) WHERE sent_overlays IS NOT NULL',
  "CREATE INDEX records_assignments ON device_records (entity, due_at_ms, id, scope, status, site_id, assignee_id, asset_id) WHERE entity = 'assignment'",
  "CREATE INDEX records_assignments_by_assignee ON device_records (entity, assignee_id, due_at_ms, id, scope, status, site_id) WHERE entity = 'assignment'",
  "CREATE INDEX records_assets_by_category ON device_records (entity, category, scope) WHERE entity = 'asset' AND category != ''",
  "CREATE INDEX records_assets_in_tag_order ON device_records (entity, tag_key) WHERE entity = 'asset'",
  "CREATE INDEX records_assets_by_tag ON device_records (entity, (data ->> 'assetTag') COLLATE NOCASE) WHERE entity = 'asset'",
  "CREATE INDEX records_assets_by_serial ON device_records (entity, (data ->> 'serial') COLLATE NOCASE) WHERE entity = 'asset'",
  "CREATE INDEX records_shifts_by_start ON device_records (entity, unixepoch(data ->> 'start')) WHERE entity = 'shift'",
  ...STORE_INDEX_STATISTICS,
  // SQLite cannot index the elements of a JSON array, so triggers copy `barcodes` to a table.
  'CREATE TABLE asset_barcodes (asset_id TEXT NOT NULL, barcode TEXT NOT NULL, PRIMARY KEY (asset_id, barcode)) WITHOUT ROWID',
  'CREATE INDEX asset_barcodes_by_barcode ON asset_barcodes (barcode)',
  `CREATE TRIGGER asset_inserted AFTER INSERT ON device_records WHEN new.entity = 'asset' BEGIN ${INSERT_NEW_BARCODES} END`,
  `CREATE TRIGGER asset_updated AFTER UPDATE OF data ON device_records WHEN new.entity = 'asset' BEGIN ${DELETE_OLD_BARCODES} ${INSERT_NEW_BARCODES} END`,
  `CREATE TRIGGER asset_deleted AFTER DELETE ON device_records WHEN old.entity = 'asset' BEGIN ${DELETE_OLD_BARCODES} END`,
  // `state` is pending, refused or acknowledged. `is_applied` is 1 while `overlays` affect `device_records`.
  `CREATE TABLE device_outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT NOT NULL,
    org_id TEXT,
    kind TEXT NOT NULL,
    asset_id TEXT,
    ordering_key TEXT NOT NULL,
    url TEXT NOT NULL,
    body TEXT NOT NULL,
    media_keys TEXT NOT NULL,
    overlays TEXT NOT NULL,
    dependency_id TEXT,
    is_blocking INTEGER NOT NULL,
    is_applied INTEGER NOT NULL DEFAULT 1,
    state TEXT NOT NULL DEFAULT 'pending',
    error_code TEXT,
    is_refusal_final INTEGER NOT NULL DEFAULT 0,
    created_at_ms INTEGER NOT NULL,
    expires_at_ms INTEGER
  )`,
  'CREATE INDEX outbox_by_state ON device_outbox (state, user_id)',
  'CREATE INDEX outbox_by_kind ON device_outbox (kind, user_id)',
  'CREATE INDEX outbox_applied ON device_outbox (sequence) WHERE is_applied',
  // `state` is held (until its record is acknowledged), pending, refused or acknowledged.
  `CREATE TABLE device_uploads (
    key TEXT PRIMARY KEY,
    user_id TEXT NOT NULL,
    org_id TEXT,
    kind TEXT NOT NULL,
    path TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'held',
    error_code TEXT,
    created_at_ms INTEGER NOT NULL,
    expires_at_ms INTEGER
  )`,
  'CREATE INDEX uploads_by_state ON device_uploads (state, user_id)',
  // `variant` is thumbnail, full or document.
  `CREATE TABLE device_media_cache (
    path TEXT PRIMARY KEY,
    scope TEXT NOT NULL,
    key TEXT NOT NULL,
    variant TEXT NOT NULL,
    byte_count INTEGER NOT NULL,
    use_sequence INTEGER NOT NULL
  )`,
  'CREATE INDEX media_cache_by_key ON device_media_cache (key)',
  'CREATE INDEX media_cache_by_use ON device_media_cache (use_sequence)',
  // `is_escalated` is 1 for a draft whose findings another user has reported.
  `CREATE TABLE device_drafts (
    user_id TEXT NOT NULL,
    key TEXT NOT NULL,
    is_escalated INTEGER NOT NULL DEFAULT 0,
    updated_at_ms INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (user_id, key)
  )`,
  // `user_id` is empty for a value of the whole device.
  'CREATE TABLE device_metadata (user_id TEXT NOT NULL, key TEXT NOT NULL, data TEXT NOT NULL, PRIMARY KEY (user_id, key))',
];
