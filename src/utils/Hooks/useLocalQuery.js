import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {useEffect, useState} from 'react';
import {useSyncEngine} from '@providers/AccountContext';
import {getRecord} from '@sync/queries/records';
import {coalesceCalls} from '@utils/coalesceCalls';
import {useThrowInRender} from './useThrowInRender';

/**
 * Returns the result of `runQuery(database, ...queryArguments)` and keeps it current.
 * It is undefined until the first result; after the arguments change, the previous
 * result stays until the next. `runQuery` must be a stable function and the arguments JSON.
 */
export const useLocalQuery = (runQuery, ...queryArguments) => {
  const {database} = useSyncEngine();
  const throwInRender = useThrowInRender();
  const [result, setResult] = useState();
  const serializedArguments = JSON.stringify(queryArguments);

  useEffect(() => {
    let isSubscribed = true;
    const storeResult = newResult => {
      if (isSubscribed) {
        setResult(previousResult =>
          copyWithStructuralSharing(previousResult, newResult),
        );
      }
    };
    const refreshResult = coalesceCalls(() =>
      runQuery(database, ...JSON.parse(serializedArguments)).then(
        storeResult,
        throwInRender,
      ),
    );
    const unsubscribe = database.subscribeToChanges(refreshResult);
    refreshResult();
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [database, runQuery, serializedArguments, throwInRender]);

  return result;
};

/** Returns undefined while loading, and null if the working set has no such record. */
export const useLocalRecord = (entity, id) => {
  const record = useLocalQuery(getRecord, entity, id);
  return record && record.id !== id ? undefined : record;
};
