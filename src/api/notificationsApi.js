import {defineWriteEndpoint, serverApi} from './serverApi';

export const {useReadNotificationsMutation, useSaveKindSettingMutation} =
  serverApi.injectEndpoints({
    endpoints: builder => ({
      /** Marks the notifications about the record `refId` as read, or all of them without it. */
      readNotifications: defineWriteEndpoint(builder, refId => ({
        url: '/notifications/read-all',
        data: {refId},
      })),
      saveKindSetting: defineWriteEndpoint(builder, ({kind, isMuted}) => ({
        url: '/me/notification-settings',
        data: {kind, isMuted},
      })),
    }),
  });
