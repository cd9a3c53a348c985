import {defineWriteEndpoint, serverApi} from './serverApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const {
  useGetRegistrationStatusQuery,
  useRequestPasswordResetMutation,
  useUpdateProfileMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    getRegistrationStatus: builder.query({
      query: () => ({url: '/auth/register', isAnonymous: true}),
    }),
    requestPasswordReset: builder.mutation({
      /** @param {Schemas['PasswordResetRequest']} data */
      query: data => ({
        method: 'POST',
        url: '/auth/reset',
        data,
        isAnonymous: true,
      }),
    }),
    updateProfile: defineWriteEndpoint(
      builder,
      /** @param {Schemas['PatchedProfileRequest']} data */
      data => ({method: 'PATCH', url: '/me', data}),
    ),
  }),
});
