import {v4 as generateUuid} from 'uuid';
import {getLendDraftId, getLendDraftKey} from '@domain/lendDraft';
import {listDrafts} from './drafts';
import {getRecord} from './records';

/** A draft is found by its current assets and not by its key, because the user can replace them. */
const findAssetDraftKey = async (database, assetId) => {
  for (const {key, draft} of await listDrafts(database, 'loan')) {
    if (
      draft.assetIds.includes(assetId) &&
      !(await getRecord(database, 'loanRequest', getLendDraftId(key)))
    ) {
      return key;
    }
  }
  return null;
};

/** Returns the key of the draft to open for `loanRequestId`, else for `assetId`, else for a handover with neither. */
export const resolveLendDraftKey = async (
  database,
  {assetId, loanRequestId},
) => {
  if (loanRequestId || !assetId) {
    return getLendDraftKey(loanRequestId);
  }
  return (
    (await findAssetDraftKey(database, assetId)) ??
    getLendDraftKey(generateUuid())
  );
};
