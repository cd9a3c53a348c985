import {countRows} from './records';

/** The working set holds only the certificate that counts for each type. */
export const listCurrentCertificates = (database, assetId) =>
  database.selectData(
    "SELECT data FROM records WHERE entity = 'certificate' AND asset_id = ? ORDER BY id",
    [assetId ?? null],
    ['certificate'],
  );

/** Counts the unarchived assets of a category that have no certificate of a type that is valid on `date`. */
export const countUncertifiedAssets = (
  database,
  {categoryName, certificateTypeId, date},
) =>
  countRows(
    database,
    `records WHERE entity = 'asset' AND category != '' AND category = ? AND status != 'archived' AND NOT EXISTS (
       SELECT 1 FROM json_each(records.data, '$.certificates')
       WHERE value ->> 'certificateTypeId' = ? AND value ->> 'expiresOn' >= ?
     )`,
    [categoryName, certificateTypeId, date],
    ['asset'],
  );

/** Returns the document keys of the current certificates of the assets that the database's user has borrowed. */
export const listBorrowedDocumentKeys = async database => {
  const rows = await database.selectRows(
    `SELECT DISTINCT document.value AS key FROM records AS loan
     CROSS JOIN records AS certificate ON certificate.entity = 'certificate' AND certificate.asset_id = loan.asset_id
     CROSS JOIN json_each(certificate.data, '$.documentKeys') AS document
     WHERE loan.entity = 'loan' AND loan.status != 'returned' AND loan.data ->> 'borrowerUserId' = ?`,
    [database.userId],
  );
  return rows.map(row => row.key);
};

/** Returns those of `categoryNames` that an unarchived asset has. */
export const listUsedCategoryNames = async (database, categoryNames) => {
  const rows = await database.selectRows(
    `SELECT value FROM json_each(?) AS candidate WHERE EXISTS (
       SELECT 1 FROM records
       WHERE entity = 'asset' AND category != '' AND category = candidate.value AND status != 'archived'
     )`,
    [JSON.stringify(categoryNames)],
    ['asset'],
  );
  return rows.map(row => row.value);
};
