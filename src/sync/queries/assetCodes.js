import {listCodeVariants, parseLabelAssetId} from '@domain/assetCodes';
import {listRecordsByIds} from './records';

// Each branch uses its own index. `?1` and `?2` are the variants of the code.
const MATCHING_IDS_SQL = `
  SELECT asset_id AS id FROM asset_barcodes WHERE barcode IN (?1, ?2)
  UNION ALL SELECT id FROM records WHERE entity = 'asset' AND (data ->> 'assetTag') COLLATE NOCASE IN (?1, ?2)
  UNION ALL SELECT id FROM records WHERE entity = 'asset' AND (data ->> 'serial') COLLATE NOCASE IN (?1, ?2)`;

/**
 * Returns the asset of a Kitproof label, or else every asset that has `code` as a barcode,
 * tag or serial number. Archived assets match too, so that they can be refused by name.
 */
export const listAssetsByCode = (database, code) => {
  const labelAssetId = parseLabelAssetId(code);
  if (labelAssetId) {
    return listRecordsByIds(database, 'asset', [labelAssetId]);
  }
  // The unary plus keeps SQLite from scanning the index of tag order.
  return database.selectData(
    `SELECT data FROM records WHERE entity = 'asset' AND id IN (${MATCHING_IDS_SQL}) ORDER BY +tag_key`,
    [code, listCodeVariants(code).at(-1)],
    ['asset'],
  );
};
