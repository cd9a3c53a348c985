/** The outbox entries that pin a template version on an assignment for one user, and release it. */
import {v4 as generateUuid} from 'uuid';
import {getCurrentTimestamp} from '@utils/clock';
import {buildPatchOverlay} from './overlays';

const buildAssignmentEntry = (assignment, {action, body, patch}) => ({
  id: generateUuid(),
  kind: 'assignmentStart',
  assetId: assignment.assetId,
  url: `/assignments/${assignment.id}/${action}`,
  body,
  overlays: [buildPatchOverlay('assignment', assignment.id, patch)],
});

export const buildStartEntry = (assignment, {templateVersion, userId}) => {
  const body = {templateVersion, startedAt: getCurrentTimestamp()};
  return buildAssignmentEntry(assignment, {
    action: 'start',
    body,
    patch: {...body, startedBy: userId},
  });
};

export const buildReleaseEntry = assignment =>
  buildAssignmentEntry(assignment, {
    action: 'release',
    body: {},
    patch: {startedAt: null, startedBy: null},
  });
