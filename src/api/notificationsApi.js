import {defineWriteEndpoint, serverApi} from './serverApi';

export const {useSaveKindSettingMutation} = serverApi.injectEndpoints({
  endpoints: builder => ({
    saveKindSetting: defineWriteEndpoint(builder, ({kind, isMuted}) => ({
      url: '/me/notification-settings',
      data: {kind, isMuted},
    })),
  }),
});
