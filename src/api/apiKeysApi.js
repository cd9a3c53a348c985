import {defineListEndpoint, defineWriteEndpoint, serverApi} from './serverApi';

/** @typedef {import('./schema').components['schemas']['ApiKey']} ApiKey */

export const {
  useCreateApiKeyMutation,
  useListApiKeysInfiniteQuery,
  useRevokeApiKeyMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    listApiKeys: defineListEndpoint(builder, '/api-keys'),
    createApiKey: defineWriteEndpoint(builder, data => ({
      url: '/api-keys',
      data,
    })),
    revokeApiKey: defineWriteEndpoint(builder, id => ({
      url: `/api-keys/${id}/revoke`,
    })),
  }),
});
