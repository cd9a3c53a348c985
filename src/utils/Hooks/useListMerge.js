import {useRef} from 'react';
import isEqual from 'react-fast-compare';
import {getRecord} from '@sync/queries/records';
import {mergeChangedLists} from '@utils/formChanges';
import {useFreshQuery} from './useFreshQuery';

/**
 * A request replaces a list whole. Returns `mergeLists(initialValues, changes)`, which resolves to `changes`
 * with the user's additions and removals applied to the lists as the server has them now. It adds
 * `expectedLists`, so the server refuses the request if another user changes one of them first.
 * @param [options.id] absent for a new record, whose `changes` need no merge
 * @param options.listMergers a function like `mergeListChanges` for each list's name
 */
export const useListMerge = ({
  entity,
  id,
  listMergers,
  getStoredValues = getRecord,
}) => {
  const runFreshQuery = useFreshQuery();
  const attemptsRef = useRef([]);

  return async (initialValues, changes) => {
    const listNames = Object.keys(listMergers).filter(name => name in changes);
    const storedValues =
      id &&
      listNames.length > 0 &&
      (await runFreshQuery(getStoredValues, entity, id));
    if (!storedValues) {
      return changes;
    }
    // An attempt whose response was lost may have stored an item that the user has since removed.
    const attemptedChanges = attemptsRef.current
      .filter(attempt => isEqual(attempt.initialValues, initialValues))
      .map(attempt => attempt.changes);
    const earlierVersions = [initialValues, ...attemptedChanges];
    attemptsRef.current.push({initialValues, changes});
    return {
      ...mergeChangedLists(
        {earlierVersions, changes, storedValues},
        listMergers,
      ),
      expectedLists: Object.fromEntries(
        listNames.map(name => [name, storedValues[name]]),
      ),
    };
  };
};
