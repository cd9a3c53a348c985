import {defineWriteEndpoint, HISTORY_TAG, serverApi} from './serverApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

const CONNECTION_URL = '/hr-connection';
// The server first waits for the HR system, then stores its shifts.
const SYNC_TIMEOUT_MS = 120000;

export const {
  useGetHrConnectionQuery,
  useSaveHrConnectionMutation,
  useUpdateHrConnectionMutation,
  useDeleteHrConnectionMutation,
  useTestHrConnectionMutation,
  useSyncHrConnectionMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    getHrConnection: builder.query({
      query: () => CONNECTION_URL,
      providesTags: [HISTORY_TAG],
    }),
    saveHrConnection: defineWriteEndpoint(
      builder,
      /** @param {Schemas['HrConnectionInputRequest']} data */
      data => ({method: 'PUT', url: CONNECTION_URL, data}),
    ),
    updateHrConnection: defineWriteEndpoint(builder, data => ({
      method: 'PATCH',
      url: CONNECTION_URL,
      data,
    })),
    deleteHrConnection: defineWriteEndpoint(builder, () => ({
      method: 'DELETE',
      url: CONNECTION_URL,
    })),
    /** Without `connection`, the stored one is tested. */
    testHrConnection: defineWriteEndpoint(builder, connection => ({
      url: `${CONNECTION_URL}/test`,
      data: {connection},
      timeout: SYNC_TIMEOUT_MS,
      isReadOnly: true,
    })),
    syncHrConnection: defineWriteEndpoint(builder, () => ({
      url: `${CONNECTION_URL}/sync`,
      timeout: SYNC_TIMEOUT_MS,
    })),
  }),
});
