import {listRecordsByIds} from '@sync/queries/records';
import {useLocalQuery} from './useLocalQuery';

/** Returns text such as "Combi drill (PT-036), Platform steps (LD-021)". */
export const useAssetNames = assetIds => {
  const assets = useLocalQuery(listRecordsByIds, 'asset', assetIds) ?? [];
  return assets.map(({name, assetTag}) => `${name} (${assetTag})`).join(', ');
};
