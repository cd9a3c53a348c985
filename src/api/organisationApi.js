import {
  defineDeleteEndpoint,
  defineSaveEndpoint,
  defineWriteEndpoint,
  serverApi,
} from './serverApi';

export const {
  useUpdateOrganisationMutation,
  useSaveSiteMutation,
  useDeleteSiteMutation,
  useSaveTeamMutation,
  useDeleteTeamMutation,
  useSaveUserMutation,
  useSaveBorrowerMutation,
  useResendInvitationMutation,
  useSetTemporaryPasswordMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    updateOrganisation: defineWriteEndpoint(builder, data => ({
      method: 'PATCH',
      url: '/organisation',
      data,
    })),
    saveSite: defineSaveEndpoint(builder, '/sites'),
    deleteSite: defineDeleteEndpoint(builder, '/sites'),
    saveTeam: defineSaveEndpoint(builder, '/teams'),
    deleteTeam: defineDeleteEndpoint(builder, '/teams'),
    saveUser: defineSaveEndpoint(builder, '/users'),
    saveBorrower: defineSaveEndpoint(builder, '/borrowers'),
    resendInvitation: defineWriteEndpoint(builder, id => ({
      url: `/users/${id}/invitation`,
    })),
    setTemporaryPassword: defineWriteEndpoint(builder, ({id, ...data}) => ({
      url: `/users/${id}/temporary-password`,
      data,
    })),
  }),
});
