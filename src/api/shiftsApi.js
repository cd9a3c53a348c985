import {defineListEndpoint, defineWriteEndpoint, serverApi} from './serverApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const {
  useListShiftsInfiniteQuery,
  useSaveShiftMutation,
  useDeleteShiftMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    listShifts: defineListEndpoint(builder, '/shifts'),
    saveShift: defineWriteEndpoint(
      builder,
      /** @param {{id?: string} & Schemas['ShiftInputRequest']} shift */
      ({id, ...data}) =>
        id
          ? {method: 'PATCH', url: `/shifts/${id}`, data}
          : {url: '/shifts', data},
    ),
    deleteShift: defineWriteEndpoint(builder, id => ({
      method: 'DELETE',
      url: `/shifts/${id}`,
    })),
  }),
});
