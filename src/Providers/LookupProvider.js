import {createContext, useContext, useEffect, useState} from 'react';
import {listRecords} from '@sync/queries/records';
import {useThrowInRender} from '@utils/Hooks/useThrowInRender';
import {useSyncEngine} from './AccountContext';

const LOOKUP_ENTITIES = ['organisation', 'site', 'team', 'template', 'user'];

const LookupContext = createContext(null);

const loadLookup = async (database, entity) => {
  const list = await listRecords(database, entity);
  return [
    entity,
    {list, byId: Object.fromEntries(list.map(record => [record.id, record]))},
  ];
};

/** Keeps the entities with few rows in memory, so any component can resolve their ids synchronously. */
const LookupProvider = ({children}) => {
  const {database, subscribeToPages} = useSyncEngine();
  const [lookups, setLookups] = useState(null);
  const throwInRender = useThrowInRender();

  useEffect(() => {
    const loadLookups = () =>
      Promise.all(
        LOOKUP_ENTITIES.map(entity => loadLookup(database, entity)),
      ).then(entries => setLookups(Object.fromEntries(entries)), throwInRender);
    let isFullPull = false;
    loadLookups();
    return subscribeToPages(({changes, fullPullRowCount, hasMore}) => {
      isFullPull ||= fullPullRowCount !== null;
      // The last page of a full pull also removes obsolete rows.
      const hasChanged =
        (isFullPull && !hasMore) ||
        changes.some(({entity}) => LOOKUP_ENTITIES.includes(entity));
      isFullPull &&= hasMore;
      return hasChanged && loadLookups();
    });
  }, [database, subscribeToPages, throwInRender]);

  return lookups && <LookupContext value={lookups}>{children}</LookupContext>;
};

export default LookupProvider;

/**
 * @param {'organisation' | 'site' | 'team' | 'template' | 'user'} entity
 * @returns {{list: object[], byId: Record<string, object>}} `list` is sorted by name
 */
export const useLookup = entity => useContext(LookupContext)[entity];
