import {useEffect, useRef} from 'react';
import {v4 as generateUuid} from 'uuid';
import {useCurrentUser, useSyncEngine} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {buildPatchOverlay} from '@domain/overlays';

const buildStartEntry = (assignment, {templateVersion, userId}) => {
  const body = {templateVersion, startedAt: new Date().toISOString()};
  return {
    id: generateUuid(),
    kind: 'assignmentStart',
    assetId: assignment.assetId,
    url: `/assignments/${assignment.id}/start`,
    body,
    overlays: [
      buildPatchOverlay('assignment', assignment.id, {
        ...body,
        startedBy: userId,
      }),
    ],
  };
};

/**
 * Records the start of `assignment`, which pins the version of `draft`: at once if the user asked for
 * that assignment, otherwise at the first answer. One that appears during the check is not started.
 */
export const useAssignmentStart = ({
  assignment,
  requestedAssignmentId,
  draft,
  hasAnswers,
}) => {
  const {outbox} = useSyncEngine();
  const {showError} = useToast();
  const userId = useCurrentUser().id;
  // A refusal removes the overlay, which must not queue the start again.
  const isRecordedRef = useRef(false);
  const templateVersion = draft?.checklist.version;
  const hasBegun =
    Boolean(assignment && draft) &&
    (assignment.id === requestedAssignmentId ||
      (hasAnswers && assignment.id === draft.assignmentId));

  useEffect(() => {
    if (hasBegun && !assignment.startedAt && !isRecordedRef.current) {
      isRecordedRef.current = true;
      outbox
        .submitEntries([buildStartEntry(assignment, {templateVersion, userId})])
        .catch(showError);
    }
  }, [assignment, hasBegun, outbox, showError, templateVersion, userId]);
};
