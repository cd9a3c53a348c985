import {useLocalRecord} from './useLocalQuery';

/**
 * Reads a record that leaves the working set when it is closed. `useGetQuery` fetches an open
 * record too, so that its screen stays mounted when that happens.
 */
export const useClosableRecord = (entity, id, useGetQuery) => {
  const localRecord = useLocalRecord(entity, id);
  const {data, error, refetch} = useGetQuery(id, {
    skip: localRecord === undefined || localRecord?.isUnsent,
  });
  return {record: localRecord ?? data, error, refetch};
};
