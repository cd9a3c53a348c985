import {serverApi} from './serverApi';

/** @typedef {import('./schema').components['schemas']['BackupStatus']} BackupStatus */

// Not HISTORY_TAG: a change to a record does not change the backup status.
const BACKUPS_TAG = 'Backups';

export const {
  useAcknowledgeRestoreMutation,
  useGetBackupStatusQuery,
  useRequestBackupMutation,
} = serverApi.enhanceEndpoints({addTagTypes: [BACKUPS_TAG]}).injectEndpoints({
  endpoints: builder => ({
    getBackupStatus: builder.query({
      query: () => '/backups/status',
      providesTags: [BACKUPS_TAG],
    }),
    acknowledgeRestore: builder.mutation({
      query: id => ({method: 'POST', url: `/restores/${id}/acknowledge`}),
      invalidatesTags: [BACKUPS_TAG],
    }),
    requestBackup: builder.mutation({
      query: () => ({method: 'POST', url: '/backups'}),
      invalidatesTags: [BACKUPS_TAG],
    }),
  }),
});
