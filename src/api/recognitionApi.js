import {defineWriteEndpoint, serverApi} from './serverApi';

export const RECOGNITION_TIMEOUT_MS = 10000;

export const {
  useRecognisePhotoMutation,
  useAddReferencePhotoMutation,
  useLinkBarcodeMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    /** Resolves to at most three matches, best first. `siteId` is where the user is, if known. */
    recognisePhoto: builder.mutation({
      query: ({photoPart, siteId}) => {
        const data = new FormData();
        data.append('photo', photoPart);
        if (siteId) {
          data.append('siteId', siteId);
        }
        return {
          method: 'POST',
          url: '/recognise',
          data,
          timeout: RECOGNITION_TIMEOUT_MS,
          isReadOnly: true,
        };
      },
    }),
    linkBarcode: defineWriteEndpoint(builder, ({assetId, barcode}) => ({
      url: `/assets/${assetId}/barcodes`,
      data: {barcode},
    })),
    addReferencePhoto: defineWriteEndpoint(builder, ({assetId, photoKey}) => ({
      url: `/assets/${assetId}/reference-photos`,
      data: {photoKey},
    })),
  }),
});
