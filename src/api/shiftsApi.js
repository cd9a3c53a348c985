import {
  defineDeleteEndpoint,
  defineListEndpoint,
  defineSaveEndpoint,
  serverApi,
} from './serverApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const {
  useListShiftsInfiniteQuery,
  useSaveShiftMutation,
  useDeleteShiftMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    listShifts: defineListEndpoint(builder, '/shifts'),
    /** @param {{id?: string} & Schemas['NewShiftRequest']} shift */
    saveShift: defineSaveEndpoint(builder, '/shifts'),
    deleteShift: defineDeleteEndpoint(builder, '/shifts'),
  }),
});
