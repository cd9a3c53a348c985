import {useLocalRecord} from '@utils/Hooks/useLocalQuery';

/** Reads a loan or loan request from the working set, or with `useGetQuery` once it is closed. */
export const useLoanRecord = (entity, id, useGetQuery) => {
  const localRecord = useLocalRecord(entity, id);
  const {data, error, refetch} = useGetQuery(id, {skip: localRecord !== null});
  return {record: localRecord ?? data, error, refetch};
};
