import {isBlocked} from '@domain/restrictions';
import {getRecord} from '@sync/queries/records';
import {countSameModelAssets} from '@sync/queries/sameModelAssets';

/** @typedef {import('@api/schema').components['schemas']['Candidate']} Match */

const MIN_LISTED_CONFIDENCE = 0.6;
const MIN_LIKELY_CONFIDENCE = 0.8;

/** @param {Match[]} matches */
export const selectListedMatches = matches =>
  matches.filter(({confidence}) => confidence >= MIN_LISTED_CONFIDENCE);

/** The server gives confidence 1 only to an asset whose label or barcode is in the photo. */
export const isLabelMatch = ({confidence}) => confidence === 1;

/** @returns {'label' | 'likely' | 'possible'} */
export const getConfidenceLevel = match => {
  if (isLabelMatch(match)) {
    return 'label';
  }
  return match.confidence >= MIN_LIKELY_CONFIDENCE ? 'likely' : 'possible';
};

export const isManualChoice = ({confidence}) => confidence === undefined;

/** Adds `asset` and `hasSameModelAsset` to each match. `asset` is the device's copy, which includes unsent blocks. */
export const listCandidates = async (database, matches) => {
  const candidates = await Promise.all(
    matches.map(async match => {
      const asset = await getRecord(database, 'asset', match.assetId);
      return (
        asset && {
          ...match,
          asset,
          hasSameModelAsset: (await countSameModelAssets(database, asset)) > 0,
        }
      );
    }),
  );
  return candidates.filter(Boolean);
};

/** An asset of the same model counts even if it is no candidate, because it may have no reference photo. */
export const hasLookAlikes = candidates =>
  candidates.length > 1 ||
  candidates.some(
    candidate =>
      candidate.hasSameModelAsset &&
      !isLabelMatch(candidate) &&
      !isManualChoice(candidate),
  );

/** Returns undefined unless the photo leaves no doubt, so that the user makes every uncertain choice. */
export const findPreselectedCandidate = candidates =>
  hasLookAlikes(candidates)
    ? undefined
    : candidates.find(
        candidate =>
          isManualChoice(candidate) ||
          candidate.confidence >= MIN_LIKELY_CONFIDENCE,
      );

/** Returns an asset of any confidence that is blocked at `at`, preferring that of `selected`, if any. */
export const findBlockedAsset = (candidates, selected, {at}) =>
  [selected, ...candidates].find(
    candidate => candidate && isBlocked(candidate.asset, {at}),
  )?.asset;
