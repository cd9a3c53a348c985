import {useSyncEngine} from '@providers/AccountContext';

/** Returns `runFreshQuery(query, ...queryArguments)`, which pulls first, and rejects if the pull fails. */
export const useFreshQuery = () => {
  const {database, pullChanges} = useSyncEngine();
  return async (query, ...queryArguments) => {
    const pullError = await pullChanges();
    if (pullError) {
      throw pullError;
    }
    return query(database, ...queryArguments);
  };
};
