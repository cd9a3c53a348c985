import {
  defineDetailEndpoint,
  defineSaveEndpoint,
  defineWriteEndpoint,
  serverApi,
} from './serverApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const {
  useGetQualificationQuery,
  useRecordQualificationMutation,
  useSaveQualificationTypeMutation,
  useVoidQualificationMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    saveQualificationType: defineSaveEndpoint(builder, '/qualification-types'),
    getQualification: defineDetailEndpoint(builder, '/qualifications'),
    /** @param {Schemas['QualificationInputRequest']} data */
    recordQualification: defineWriteEndpoint(builder, data => ({
      url: '/qualifications',
      data,
    })),
    voidQualification: defineWriteEndpoint(builder, ({id, reason}) => ({
      url: `/qualifications/${id}/void`,
      data: {reason},
    })),
  }),
});
