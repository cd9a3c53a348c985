import {defineWriteEndpoint, serverApi} from './serverApi';

export const {useReadNotificationsMutation, useSaveMutedKindsMutation} =
  serverApi.injectEndpoints({
    endpoints: builder => ({
      /** Marks the notifications about the record `refId` as read, or all of them without it. */
      readNotifications: defineWriteEndpoint(builder, refId => ({
        url: '/notifications/read-all',
        data: {refId},
      })),
      saveMutedKinds: defineWriteEndpoint(builder, mutedKinds => ({
        method: 'PUT',
        url: '/me/notification-settings',
        data: {mutedKinds},
      })),
    }),
  });
