import {listInspectionDrafts} from '@sync/queries/inspections';
import {getRecord} from '@sync/queries/records';

/** Returns the inspection drafts, without those of a deleted asset, which cannot be opened. */
export const listResumableDrafts = async database => {
  const drafts = await listInspectionDrafts(database);
  const assets = await Promise.all(
    drafts.map(({assetId}) => getRecord(database, 'asset', assetId)),
  );
  return drafts.filter((_draft, index) => assets[index]);
};
