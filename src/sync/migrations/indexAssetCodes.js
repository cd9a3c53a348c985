const INSERT_NEW_BARCODES =
  "INSERT INTO asset_barcodes SELECT DISTINCT new.id, value FROM json_each(new.data, '$.barcodes');";
const DELETE_OLD_BARCODES =
  'DELETE FROM asset_barcodes WHERE asset_id = old.id;';

/** SQLite cannot index the elements of a JSON array, so triggers copy `barcodes` to a table. */
export const INDEX_ASSET_CODES = [
  "CREATE INDEX records_assets_by_tag ON records (entity, (data ->> 'assetTag') COLLATE NOCASE) WHERE entity = 'asset'",
  "CREATE INDEX records_assets_by_serial ON records (entity, (data ->> 'serial') COLLATE NOCASE) WHERE entity = 'asset'",
  'CREATE TABLE asset_barcodes (asset_id TEXT NOT NULL, barcode TEXT NOT NULL, PRIMARY KEY (asset_id, barcode)) WITHOUT ROWID',
  'CREATE INDEX asset_barcodes_by_barcode ON asset_barcodes (barcode)',
  "INSERT INTO asset_barcodes SELECT DISTINCT records.id, value FROM records, json_each(data, '$.barcodes') WHERE entity = 'asset'",
  `CREATE TRIGGER asset_inserted AFTER INSERT ON records WHEN new.entity = 'asset' BEGIN ${INSERT_NEW_BARCODES} END`,
  `CREATE TRIGGER asset_updated AFTER UPDATE OF data ON records WHEN new.entity = 'asset' BEGIN ${DELETE_OLD_BARCODES} ${INSERT_NEW_BARCODES} END`,
  `CREATE TRIGGER asset_deleted AFTER DELETE ON records WHEN old.entity = 'asset' BEGIN ${DELETE_OLD_BARCODES} END`,
];
