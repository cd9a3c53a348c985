import {defineDetailEndpoint, defineListEndpoint, serverApi} from './serverApi';

export const {useGetStocktakeQuery, useListStocktakesInfiniteQuery} =
  serverApi.injectEndpoints({
    endpoints: builder => ({
      getStocktake: defineDetailEndpoint(builder, '/stocktakes'),
      listStocktakes: defineListEndpoint(builder, '/stocktakes'),
    }),
  });
