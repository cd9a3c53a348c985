import {useListAvailableAssetsQuery} from '@api/loansApi';

const MAX_ALTERNATIVE_COUNT = 3;

/**
 * The assets of the category of `asset` that are free in `period`, from other sites only if its own has none.
 * `alternatives` is undefined while loading and after an `error`.
 */
export const useAlternativeAssets = (asset, {period, excludedIds}) => {
  const query = {
    ...period,
    category: asset.category,
    pageSize: MAX_ALTERNATIVE_COUNT + excludedIds.length,
  };
  const selectAlternatives = ({currentData}) =>
    currentData
      ?.filter(({id}) => !excludedIds.includes(id))
      .slice(0, MAX_ALTERNATIVE_COUNT);

  const siteResult = useListAvailableAssetsQuery({
    ...query,
    siteId: asset.siteId,
  });
  const isSiteEmpty = selectAlternatives(siteResult)?.length === 0;
  const allSitesResult = useListAvailableAssetsQuery(query, {
    skip: !isSiteEmpty,
  });
  const result = isSiteEmpty ? allSitesResult : siteResult;
  return {alternatives: selectAlternatives(result), error: result.error};
};
