import {useHasRole, useSyncEngine} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {buildMetadataStatement, getMetadata} from '@sync/metadata';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

const SITE_METADATA_KEY = 'homeSiteId';

/** The site that the user chose for Home on this device. `siteId` is undefined for all sites. */
export const useHomeSite = () => {
  const {database} = useSyncEngine();
  const sites = useLookup('site');
  const canChoose = useHasRole('supervisor') && sites.list.length > 1;
  const storedSiteId = useLocalQuery(getMetadata, SITE_METADATA_KEY);
  const [storeSiteId] = useAsyncAction(siteId =>
    database.runStatement(...buildMetadataStatement(SITE_METADATA_KEY, siteId)),
  );
  return {
    isLoading: storedSiteId === undefined,
    canChoose,
    // The stored site may have been deleted.
    siteId: canChoose ? sites.byId[storedSiteId]?.id : undefined,
    storeSiteId,
  };
};
