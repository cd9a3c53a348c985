import {defineWriteEndpoint, serverApi} from './serverApi';

const buildSaveRequest = (url, {id, ...data}) =>
  id ? {method: 'PATCH', url: `${url}/${id}`, data} : {url, data};

export const {
  useUpdateOrganisationMutation,
  useSaveSiteMutation,
  useDeleteSiteMutation,
  useSaveTeamMutation,
  useDeleteTeamMutation,
  useSaveUserMutation,
  useResendInvitationMutation,
  useSetTemporaryPasswordMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    updateOrganisation: defineWriteEndpoint(builder, data => ({
      method: 'PATCH',
      url: '/organisation',
      data,
    })),
    saveSite: defineWriteEndpoint(builder, site =>
      buildSaveRequest('/sites', site),
    ),
    deleteSite: defineWriteEndpoint(builder, id => ({
      method: 'DELETE',
      url: `/sites/${id}`,
    })),
    saveTeam: defineWriteEndpoint(builder, team =>
      buildSaveRequest('/teams', team),
    ),
    deleteTeam: defineWriteEndpoint(builder, id => ({
      method: 'DELETE',
      url: `/teams/${id}`,
    })),
    saveUser: defineWriteEndpoint(builder, user =>
      buildSaveRequest('/users', user),
    ),
    resendInvitation: defineWriteEndpoint(builder, id => ({
      url: `/users/${id}/invitation`,
    })),
    setTemporaryPassword: defineWriteEndpoint(builder, ({id, ...data}) => ({
      url: `/users/${id}/temporary-password`,
      data,
    })),
  }),
});
