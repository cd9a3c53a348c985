import {useGetInspectionQuery} from '@api/inspectionsApi';
import {useCurrentUser} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {listSubmittedRecords} from '@sync/queries/outbox';
import {getRecord} from '@sync/queries/records';
import {getTemplateVersion} from '@sync/queries/templates';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

const getRelatedRecords = async (
  database,
  assetId,
  templateId,
  templateVersion,
) => ({
  asset: await getRecord(database, 'asset', assetId),
  checklist: await getTemplateVersion(database, templateId, templateVersion),
});

/**
 * Loads an inspection from the server, or from this device's outbox while that is not possible.
 * `details` is undefined until the inspection and the items that were asked are both known.
 * `details.asset` is null if the asset has been deleted.
 */
export const useInspection = id => {
  const user = useCurrentUser();
  const localRecords = useLocalQuery(
    listSubmittedRecords,
    'inspection',
    'id',
    id,
  );
  const localRecord = localRecords?.[0];
  const {
    data: serverRecord,
    error,
    refetch,
  } = useGetInspectionQuery(id, {skip: !localRecords || localRecord?.isUnsent});
  const inspection =
    serverRecord ?? (localRecord && {...localRecord, userId: user.id});
  const {asset, checklist} =
    useLocalQuery(
      getRelatedRecords,
      inspection?.assetId,
      inspection?.templateId,
      inspection?.templateVersion,
    ) ?? {};
  const site = useLookup('site').byId[inspection?.siteId ?? asset?.siteId];
  if (!inspection || !checklist) {
    return {error, refetch};
  }

  const answersByItemId = new Map(
    inspection.answers.map(answer => [answer.itemId, answer]),
  );
  const answeredItems = checklist.items.map(item => ({
    item,
    answer: answersByItemId.get(item.id),
  }));
  return {details: {inspection, asset, site, checklist, answeredItems}};
};
