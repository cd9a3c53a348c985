import {
  defineDetailEndpoint,
  defineListEndpoint,
  defineWriteEndpoint,
  serverApi,
} from './serverApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const {
  useListAssignmentsInfiniteQuery,
  useGetAssignmentQuery,
  useCreateAssignmentsMutation,
  useUpdateAssignmentMutation,
  useCancelAssignmentMutation,
  useReassignUserAssignmentsMutation,
  useAssignUnassignedMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    listAssignments: defineListEndpoint(builder, '/assignments'),
    getAssignment: defineDetailEndpoint(builder, '/assignments'),
    createAssignments: defineWriteEndpoint(
      builder,
      /** @param {Schemas['BulkAssignmentInputRequest']} data */
      data => ({url: '/assignments/bulk', data}),
    ),
    updateAssignment: defineWriteEndpoint(
      builder,
      /** @param {{id: string} & Schemas['PatchedAssignmentChangeRequest']} changes */
      ({id, ...data}) => ({method: 'PATCH', url: `/assignments/${id}`, data}),
    ),
    cancelAssignment: defineWriteEndpoint(builder, id => ({
      url: `/assignments/${id}/cancel`,
    })),
    assignUnassigned: defineWriteEndpoint(
      builder,
      /** @param {Schemas['UnassignedSelectionRequest']} data */
      data => ({url: '/assignments/assign', data}),
    ),
    reassignUserAssignments: defineWriteEndpoint(
      builder,
      /** @param {Schemas['ReassignmentRequest']} data */
      data => ({url: '/assignments/reassign', data}),
    ),
  }),
});
