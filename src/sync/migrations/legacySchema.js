import {addRestrictionFacts} from './addRestrictionFacts';

/**
 * A legacy database is the one that each user had before version 1.2.0.
 * These migrations bring it to the schema that importLegacyDatabases.js reads.
 */
export const LEGACY_MIGRATIONS = [
  [
    // `server_data` is the pulled record and `data` is that record with unsent changes applied.
    `CREATE TABLE records (
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
      is_obsolete INTEGER NOT NULL DEFAULT 0,
      search_text TEXT NOT NULL,
      name TEXT COLLATE NOCASE AS (data ->> 'name') STORED,
      status TEXT AS (data ->> 'status') STORED,
      category TEXT COLLATE NOCASE AS (data ->> 'category') STORED,
      site_id TEXT AS (data ->> 'siteId') STORED,
      asset_id TEXT AS (data ->> 'assetId') STORED,
      template_id TEXT AS (data ->> 'templateId') STORED,
      assignee_id TEXT AS (coalesce(data ->> 'assigneeUserId', data ->> 'teamId')) STORED,
      due_at_ms INTEGER AS (round(1000 * unixepoch(coalesce(data ->> 'dueAt', data ->> 'nextDueAt'), 'subsec'))) STORED,
      data TEXT NOT NULL,
      server_data TEXT,
      PRIMARY KEY (entity, id)
    )`,
    'CREATE INDEX records_by_name ON records (entity, name, id, status, site_id, category, search_text)',
    'CREATE INDEX records_by_asset ON records (entity, asset_id, due_at_ms, id) WHERE asset_id IS NOT NULL',
    'CREATE INDEX records_by_due_time ON records (entity, due_at_ms, status) WHERE due_at_ms IS NOT NULL',
    "CREATE INDEX records_assignments ON records (entity, due_at_ms, id, status, site_id, assignee_id, asset_id) WHERE entity = 'assignment'",
    "CREATE INDEX records_assignments_by_assignee ON records (entity, assignee_id, due_at_ms, id, status, site_id) WHERE entity = 'assignment'",
    "CREATE INDEX records_assets_by_category ON records (entity, category) WHERE entity = 'asset' AND category != ''",
    "CREATE INDEX records_assets_by_template ON records (entity, template_id, status) WHERE entity = 'asset' AND template_id IS NOT NULL",
    "CREATE INDEX records_shifts_by_start ON records (entity, unixepoch(data ->> 'start')) WHERE entity = 'shift'",
    // `state` is pending, refused or acknowledged. `is_applied` is 1 while `overlays` affect `records`.
    `CREATE TABLE outbox (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      kind TEXT NOT NULL,
      asset_id TEXT,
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
    'CREATE INDEX outbox_by_state ON outbox (state)',
    'CREATE INDEX outbox_applied ON outbox (sequence) WHERE is_applied',
    // `state` is held (until its record is acknowledged), pending, refused or acknowledged.
    `CREATE TABLE uploads (
      key TEXT PRIMARY KEY,
      kind TEXT NOT NULL,
      path TEXT NOT NULL,
      state TEXT NOT NULL DEFAULT 'held',
      error_code TEXT,
      created_at_ms INTEGER NOT NULL,
      expires_at_ms INTEGER
    )`,
    // Failures that another user of this device recorded and this user has not pulled yet.
    `CREATE TABLE foreign_blocks (
      id TEXT PRIMARY KEY,
      overlays TEXT NOT NULL,
      is_acknowledged INTEGER NOT NULL DEFAULT 0
    )`,
    'CREATE TABLE media_cache (path TEXT PRIMARY KEY, byte_count INTEGER NOT NULL, use_sequence INTEGER NOT NULL)',
    'CREATE INDEX media_cache_by_use ON media_cache (use_sequence)',
    'CREATE TABLE drafts (key TEXT PRIMARY KEY, data TEXT NOT NULL, updated_at_ms INTEGER NOT NULL)',
    'CREATE TABLE metadata (key TEXT PRIMARY KEY, data TEXT NOT NULL)',
  ],
  [
    // `is_escalated` is 1 for an unsent failure that another user of this device has reported as an issue.
    'ALTER TABLE outbox ADD is_escalated INTEGER NOT NULL DEFAULT 0',
  ],
  [
    // `ready_until_ms` is `getReadyUntilMs` of an asset's `data`.
    'ALTER TABLE records ADD ready_until_ms INTEGER',
    'DROP INDEX records_by_name',
    'CREATE INDEX records_by_name ON records (entity, name, id, status, ready_until_ms, site_id, category, search_text)',
    "ALTER TABLE outbox ADD ordering_key TEXT NOT NULL DEFAULT ''",
    'UPDATE outbox SET ordering_key = coalesce(asset_id, id)',
    // `is_escalated` is 1 for a draft whose findings another user of this device has reported.
    'ALTER TABLE drafts ADD is_escalated INTEGER NOT NULL DEFAULT 0',
    // `finding` is set where the block comes from another user's draft.
    'ALTER TABLE foreign_blocks ADD finding TEXT',
  ],
  [addRestrictionFacts],
];
