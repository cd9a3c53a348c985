import {defineDetailEndpoint, defineListEndpoint, serverApi} from './serverApi';

/** @typedef {import('./schema').components['schemas']['Inspection']} Inspection */

export const {useListInspectionsInfiniteQuery, useGetInspectionQuery} =
  serverApi.injectEndpoints({
    endpoints: builder => ({
      listInspections: defineListEndpoint(builder, '/inspections'),
      getInspection: defineDetailEndpoint(builder, '/inspections'),
    }),
  });
