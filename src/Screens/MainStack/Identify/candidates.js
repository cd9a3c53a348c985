import {isBlocked} from '@domain/restrictions';
import {getRecord} from '@sync/queries/records';

/** @typedef {import('@api/schema').components['schemas']['Candidate']} Match */

const MIN_LISTED_CONFIDENCE = 0.6;
const MAX_SIMILAR_CONFIDENCE_GAP = 0.15;

/** @param {Match[]} matches */
export const selectListedMatches = matches =>
  matches.filter(({confidence}) => confidence >= MIN_LISTED_CONFIDENCE);

/** The server gives confidence 1 only to an asset whose label or barcode is in the photo. */
export const isLabelMatch = ({confidence}) => confidence === 1;

/** Resolves to `{asset, confidence}` pairs. Each `asset` is the device's copy, which includes unsent blocks. */
export const listCandidates = async (database, matches) => {
  const candidates = await Promise.all(
    matches.map(async ({assetId, confidence}) => ({
      asset: await getRecord(database, 'asset', assetId),
      confidence,
    })),
  );
  return candidates.filter(({asset}) => asset);
};

/** Returns the other assets whose confidence is close to that of `selected`, or higher. */
export const findSimilarAssets = (candidates, selected) =>
  candidates
    .filter(
      ({asset, confidence}) =>
        asset.id !== selected.asset.id &&
        selected.confidence - confidence <= MAX_SIMILAR_CONFIDENCE_GAP,
    )
    .map(({asset}) => asset);

/** Returns an asset of any confidence that is blocked at `at`, preferring that of `selected`. */
export const findBlockedAsset = (candidates, selected, {at}) =>
  [selected, ...candidates].find(({asset}) => isBlocked(asset, {at}))?.asset;
