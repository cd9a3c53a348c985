import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {SCOPES_ENTITY} from '@sync/liveQuery';
import {listRecordsByEntity} from '@sync/queries/records';
import {useThrowInRender} from '@utils/Hooks/useThrowInRender';
import {qualifyTemplateNames, qualifyUserNames} from '@utils/namesakes';
import {useSyncEngine} from './AccountContext';

const LOOKUP_ENTITIES = [
  'category',
  'certificateType',
  'organisation',
  'qualification',
  'qualificationType',
  'site',
  'team',
  'template',
  'user',
];

// With one context for each entity, a changed user does not re-render a row that reads only sites.
const CONTEXTS_BY_ENTITY = Object.fromEntries(
  LOOKUP_ENTITIES.map(entity => [entity, createContext(null)]),
);

const buildLookup = list => ({
  list,
  byId: Object.fromEntries(list.map(record => [record.id, record])),
});

/** Resolves to the lookup of each entity. It uses one query, because the first screen waits for it. */
const readLookups = async (database, entities) => {
  const listsByEntity = await listRecordsByEntity(database, entities);
  return Object.fromEntries(
    entities.map(entity => [entity, buildLookup(listsByEntity[entity])]),
  );
};

const useQualifiedLookups = ({team, template, user}) => ({
  template: useMemo(
    () => template && buildLookup(qualifyTemplateNames(template.list)),
    [template],
  ),
  user: useMemo(
    () => user && team && buildLookup(qualifyUserNames(user.list, team.list)),
    [team, user],
  ),
});

/** Keeps the entities with few rows in memory, so any component can resolve their ids synchronously. */
const LookupProvider = ({children}) => {
  const {database, subscribeToPages} = useSyncEngine();
  const [storedLookups, setStoredLookups] = useState({});
  const lookups = {...storedLookups, ...useQualifiedLookups(storedLookups)};
  const throwInRender = useThrowInRender();

  useEffect(() => {
    const storeLookups = newLookups =>
      setStoredLookups(previous => ({...previous, ...newLookups}));
    const loadLookups = entities =>
      readLookups(database, entities).then(storeLookups, throwInRender);
    let lastLoad = loadLookups(LOOKUP_ENTITIES);
    const reloadLookups = changedEntities => {
      const entities = LOOKUP_ENTITIES.filter(
        entity =>
          changedEntities.has(entity) || changedEntities.has(SCOPES_ENTITY),
      );
      if (entities.length > 0) {
        lastLoad = loadLookups(entities);
      }
    };
    const subscriptions = [
      database.subscribeToChanges(reloadLookups),
      // A pull waits for this promise, so a mutation resolves only when the lookups have its result.
      subscribeToPages(() => lastLoad),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [database, subscribeToPages, throwInRender]);

  if (!LOOKUP_ENTITIES.every(entity => lookups[entity])) {
    return null;
  }
  return Object.entries(CONTEXTS_BY_ENTITY).reduce(
    (content, [entity, EntityContext]) => (
      <EntityContext value={lookups[entity]}>{content}</EntityContext>
    ),
    children,
  );
};

export default LookupProvider;

/**
 * The `name` of a user or template tells it from its namesakes, so a form edits its `storedName`.
 * @param {string} entity one of LOOKUP_ENTITIES
 * @returns {{list: object[], byId: Record<string, object>}} `list` is sorted by name
 */
export const useLookup = entity => useContext(CONTEXTS_BY_ENTITY[entity]);
