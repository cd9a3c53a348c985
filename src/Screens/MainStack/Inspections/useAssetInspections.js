import {useListInspectionsInfiniteQuery} from '@api/inspectionsApi';
import {listSubmittedRecords} from '@sync/queries/outbox';
import {useServerList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {mergeRecords} from '@utils/mergeRecords';

const buildInspectionSummary = (
  {inspectionId, conditionScore, ...fields},
  submittedAt,
) => ({
  ...fields,
  id: inspectionId,
  aiCondition: {score: conditionScore},
  submittedAt,
});

/**
 * The inspections of an asset. Offline it still lists the last one and those made on this device.
 * @returns {import('@utils/Hooks/useLists').ListState}
 */
export const useAssetInspections = (
  {id: assetId, lastCheck, lastCheckAt},
  pageSize,
) => {
  const serverList = useServerList(
    useListInspectionsInfiniteQuery({assetId, pageSize}),
  );
  const ownInspections =
    useLocalQuery(listSubmittedRecords, 'inspection', 'assetId', assetId) ?? [];
  // Only this device's copy has the photos, and only the summary has the review.
  const replicatedInspections = lastCheck
    ? [
        {
          ...ownInspections.find(({id}) => id === lastCheck.inspectionId),
          ...buildInspectionSummary(lastCheck, lastCheckAt),
        },
      ]
    : [];
  const items = mergeRecords(
    serverList.items,
    [...ownInspections, ...replicatedInspections],
    'submittedAt',
  );
  return {
    ...serverList,
    items: serverList.items || items.length > 0 ? items : undefined,
  };
};
