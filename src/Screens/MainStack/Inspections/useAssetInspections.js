import {useListInspectionsInfiniteQuery} from '@api/inspectionsApi';
import {listSubmittedRecords} from '@sync/queries/outbox';
import {useServerList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {mergeRecords} from '@utils/mergeRecords';

/** A `lastCheck` that version 1.0.0 stored has no `conditionScore`. */
const buildInspectionSummary = (
  {inspectionId, conditionScore, ...fields},
  submittedAt,
) => ({
  ...fields,
  id: inspectionId,
  aiCondition: conditionScore ? {score: conditionScore} : null,
  submittedAt,
});

/**
 * The checks of an asset. Offline it still lists the last check and those made on this device.
 * @returns {import('@utils/Hooks/useLists').ListState}
 */
export const useAssetInspections = (
  {id: assetId, lastCheck, lastCheckAt},
  pageSize,
) => {
  const serverList = useServerList(
    useListInspectionsInfiniteQuery({assetId, pageSize}),
  );
  const ownChecks =
    useLocalQuery(listSubmittedRecords, 'inspection', 'assetId', assetId) ?? [];
  const replicatedChecks = lastCheck
    ? [buildInspectionSummary(lastCheck, lastCheckAt)]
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
