import {serverApi} from './serverApi';

/** @typedef {import('./schema').components['schemas']['Assessment']} Assessment */

export const ASSESSMENT_TIMEOUT_MS = 10000;

export const {useAssessConditionMutation} = serverApi.injectEndpoints({
  endpoints: builder => ({
    assessCondition: builder.mutation({
      query: data => ({
        method: 'POST',
        url: '/assess',
        data,
        timeout: ASSESSMENT_TIMEOUT_MS,
        isReadOnly: true,
      }),
    }),
  }),
});
