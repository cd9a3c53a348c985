import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {useEffect, useState} from 'react';
import {useSyncEngine} from '@providers/AccountContext';
import {subscribeToQuery} from '@sync/liveQuery';
import {getRecord} from '@sync/queries/records';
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

  // A covered screen stays subscribed, because the back gesture shows it before it has focus.
  useEffect(
    () =>
      subscribeToQuery(
        database,
        reader => runQuery(reader, ...JSON.parse(serializedArguments)),
        {
          onResult: newResult =>
            setResult(previousResult =>
              copyWithStructuralSharing(previousResult, newResult),
            ),
          onError: throwInRender,
        },
      ),
    [database, runQuery, serializedArguments, throwInRender],
  );

  return result;
};

/** Returns undefined while loading, and null if the working set has no such record. */
export const useLocalRecord = (entity, id) => {
  const record = useLocalQuery(getRecord, entity, id);
  return record && record.id !== id ? undefined : record;
};
