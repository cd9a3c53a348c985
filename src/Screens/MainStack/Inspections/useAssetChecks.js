import {useListInspectionsInfiniteQuery} from '@api/inspectionsApi';
import {listSubmittedRecords} from '@sync/queries/outbox';
import {useServerList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {mergeRecords} from '@utils/mergeRecords';

/**
 * The checks of an asset. Offline it still lists the last check and those made on this device.
 * @returns {import('@utils/Hooks/useLists').ListState}
 */
export const useAssetChecks = (
  {id: assetId, lastCheck, lastCheckAt},
  pageSize,
) => {
  const serverList = useServerList(
    useListInspectionsInfiniteQuery({assetId, pageSize}),
  );
  const ownChecks =
    useLocalQuery(listSubmittedRecords, 'inspection', 'assetId', assetId) ?? [];
  const replicatedChecks = lastCheck
    ? [{...lastCheck, id: lastCheck.inspectionId, submittedAt: lastCheckAt}]
    : [];
  const items = mergeRecords(
    serverList.items,
    [...replicatedChecks, ...ownChecks],
    'submittedAt',
  );
  return {
    ...serverList,
    items: serverList.items || items.length > 0 ? items : undefined,
  };
};
