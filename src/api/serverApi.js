import {createApi} from '@reduxjs/toolkit/query/react';

/** Queries with this tag are refetched when the server reports any change. */
export const HISTORY_TAG = 'History';

// A write waits on the server while an import of the same organisation is stored.
const WRITE_TIMEOUT_MS = 120000;

/** Redux state must be serialisable, so an `AppError` is stored as a plain object. */
export const serializeError = ({code, message, status, fieldErrors}) => ({
  code,
  message,
  status,
  fieldErrors,
});

/**
 * `request` is a URL or an axios config, with two more options:
 * `isAnonymous` sends no token, and `isReadOnly` marks a POST that stores nothing.
 * Any other mutation resolves after a delta pull, so local lists already show its result.
 */
const sendBaseQuery = async (request, {type, extra: {sessionManager}}) => {
  const {isAnonymous, isReadOnly, ...config} =
    typeof request === 'string' ? {url: request} : request;
  try {
    if (isAnonymous) {
      return {data: await sessionManager.anonymousClient.sendRequest(config)};
    }
    const {httpClient, syncEngine} = sessionManager.getActiveAccount();
    const data = await httpClient.sendRequest(config);
    if (type === 'mutation' && !isReadOnly) {
      await syncEngine.pullChanges();
    }
    return {data};
  } catch (error) {
    return {error: serializeError(error)};
  }
};

/** History, analytics and administration. Each feature adds endpoints with `injectEndpoints`. */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: sendBaseQuery,
  tagTypes: [HISTORY_TAG],
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

const getNextCursor = ({next}) =>
  next ? decodeURIComponent(next.match(/[?&]cursor=([^&]+)/)[1]) : undefined;

/** Defines the endpoint of a `{results, next}` list. Its argument is the query parameters. */
export const defineListEndpoint = (builder, url) =>
  builder.infiniteQuery({
    query: ({queryArg, pageParam}) => ({
      url,
      params: {...queryArg, cursor: pageParam || undefined},
    }),
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: getNextCursor,
    },
    providesTags: [HISTORY_TAG],
  });

/** Defines the endpoint of one record. Its argument is the id. */
export const defineDetailEndpoint = (builder, url) =>
  builder.query({query: id => `${url}/${id}`, providesTags: [HISTORY_TAG]});

/** Defines a write. `buildRequest(argument)` returns an axios config; the default method is POST. */
export const defineWriteEndpoint = (builder, buildRequest) =>
  builder.mutation({
    query: argument => ({
      method: 'POST',
      timeout: WRITE_TIMEOUT_MS,
      ...buildRequest(argument),
    }),
    invalidatesTags: [HISTORY_TAG],
  });

/** Defines the write that creates a record, or updates it if its argument has an `id`. */
export const defineSaveEndpoint = (builder, url) =>
  defineWriteEndpoint(builder, ({id, ...data}) =>
    id ? {method: 'PATCH', url: `${url}/${id}`, data} : {url, data},
  );

/** Its argument is the id. */
export const defineDeleteEndpoint = (builder, url) =>
  defineWriteEndpoint(builder, id => ({method: 'DELETE', url: `${url}/${id}`}));
