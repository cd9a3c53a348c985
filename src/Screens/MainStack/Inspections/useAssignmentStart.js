import {useEffect, useRef} from 'react';
import {v4 as generateUuid} from 'uuid';
import {useCurrentUser, useSyncEngine} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {buildPatchOverlay} from '@sync/overlays';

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

/** Records the start of `assignment` once `hasBegun` is true, which pins `templateVersion`. */
export const useAssignmentStart = ({assignment, templateVersion, hasBegun}) => {
  const {outbox} = useSyncEngine();
  const {showError} = useToast();
  const userId = useCurrentUser().id;
  // A refusal removes the overlay, which must not queue the start again.
  const isRecordedRef = useRef(false);

  useEffect(() => {
    if (
      hasBegun &&
      assignment &&
      !assignment.startedAt &&
      !isRecordedRef.current
    ) {
      isRecordedRef.current = true;
      outbox
        .submitEntries([buildStartEntry(assignment, {templateVersion, userId})])
        .catch(showError);
    }
  }, [assignment, hasBegun, outbox, showError, templateVersion, userId]);
};
