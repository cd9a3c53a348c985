import {defineWriteEndpoint, serverApi} from './serverApi';

export const RECOGNITION_TIMEOUT_MS = 10000;

export const {
  useRecognisePhotoMutation,
  useAddReferencePhotoMutation,
  useLinkBarcodeMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    /** Takes an upload part and resolves to at most three `{assetId, confidence}`, best first. */
    recognisePhoto: builder.mutation({
      query: photoPart => {
        const data = new FormData();
        data.append('photo', photoPart);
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
