import {countAssetsByCategory} from '@sync/queries/categories';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

/** Returns `getAssetCount(category)`, which leaves out archived assets. */
export const useCategoryAssetCounts = () => {
  const rows = useLocalQuery(countAssetsByCategory) ?? [];
  const countsByName = new Map(rows.map(({name, count}) => [name, count]));
  return category => countsByName.get(category.name) ?? 0;
};
