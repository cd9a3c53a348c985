import {defineListEndpoint, serverApi} from './serverApi';

/** @typedef {import('./schema').components['schemas']['Annotation']} Annotation */

export const {useListAnnotationsInfiniteQuery} = serverApi.injectEndpoints({
  endpoints: builder => ({
    listAnnotations: defineListEndpoint(builder, '/annotations'),
  }),
});
