import {serverApi} from './serverApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const {
  useGetRegistrationStatusQuery,
  useRegisterOrganisationMutation,
  useCreateSessionMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    getRegistrationStatus: builder.query({
      query: () => ({url: '/auth/register', isAnonymous: true}),
    }),
    registerOrganisation: builder.mutation({
      /** @param {Schemas['RegistrationRequest']} data */
      query: data => ({
        method: 'POST',
        url: '/auth/register',
        data,
        isAnonymous: true,
      }),
    }),
    createSession: builder.mutation({
      /** @param {Schemas['CredentialsRequest']} data */
      query: data => ({
        method: 'POST',
        url: '/auth/login',
        data,
        isAnonymous: true,
      }),
    }),
  }),
});
