import {defineDeleteEndpoint, defineSaveEndpoint, serverApi} from './serverApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const {useSaveScheduleMutation, useDeleteScheduleMutation} =
  serverApi.injectEndpoints({
    endpoints: builder => ({
      /** @param {{id?: string} & Partial<Schemas['NewScheduleRequest']>} schedule */
      saveSchedule: defineSaveEndpoint(builder, '/schedules'),
      deleteSchedule: defineDeleteEndpoint(builder, '/schedules'),
    }),
  });
