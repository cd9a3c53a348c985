import {
  defineDetailEndpoint,
  defineListEndpoint,
  defineSaveEndpoint,
  defineWriteEndpoint,
  serverApi,
} from './serverApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const {
  useListCertificatesInfiniteQuery,
  useGetCertificateQuery,
  useRecordCertificateMutation,
  useVoidCertificateMutation,
  useRecordVisitMutation,
  useSaveCertificateTypeMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    listCertificates: defineListEndpoint(builder, '/certificates'),
    getCertificate: defineDetailEndpoint(builder, '/certificates'),
    recordCertificate: defineWriteEndpoint(
      builder,
      /** @param {Schemas['CertificateInputRequest']} data */
      data => ({url: '/certificates', data}),
    ),
    voidCertificate: defineWriteEndpoint(builder, ({id, reason}) => ({
      url: `/certificates/${id}/void`,
      data: {reason},
    })),
    recordVisit: defineWriteEndpoint(
      builder,
      /** @param {Schemas['VisitInputRequest']} data */
      data => ({url: '/certificate-visits', data}),
    ),
    saveCertificateType: defineSaveEndpoint(builder, '/certificate-types'),
  }),
});
