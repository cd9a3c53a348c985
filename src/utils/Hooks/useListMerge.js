import {getRecord} from '@sync/queries/records';
import {mergeChangedLists} from '@utils/formChanges';
import {useFreshQuery} from './useFreshQuery';

/**
 * A request replaces a list whole. Returns `mergeLists(initialValues, changes)`, which resolves to `changes`
 * with the user's additions and removals applied to the lists as the server has them now.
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
  return async (initialValues, changes) => {
    const hasChangedList = Object.keys(listMergers).some(
      name => name in changes,
    );
    const storedValues =
      id &&
      hasChangedList &&
      (await runFreshQuery(getStoredValues, entity, id));
    return storedValues
      ? mergeChangedLists({initialValues, changes, storedValues}, listMergers)
      : changes;
  };
};
