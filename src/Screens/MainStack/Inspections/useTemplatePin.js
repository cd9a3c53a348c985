import {useEffect, useEffectEvent} from 'react';
import {buildReleaseEntry, buildStartEntry} from '@domain/assignmentEntries';
import {hasAnswers} from '@domain/inspectionDraft';
import {useCurrentUser, useSyncEngine} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {listAssignments} from '@sync/queries/assignments';

/**
 * Starts `assignment`, which pins the template version of `draft` for this user: at once if the
 * user asked for that assignment, otherwise at the first answer.
 * Returns `releasePins()`, to call once the draft has been submitted or deleted.
 */
export const useTemplatePin = ({assignment, requestedAssignmentId, draft}) => {
  const {database, outbox} = useSyncEngine();
  const {showError} = useToast();
  const userId = useCurrentUser().id;
  const hasBegun =
    assignment?.id === draft.assignmentId &&
    (assignment.id === requestedAssignmentId || hasAnswers(draft));

  const startAssignment = useEffectEvent(() => {
    if (!assignment.startedAt) {
      const templateVersion = draft.checklist.version;
      outbox
        .submitEntries([buildStartEntry(assignment, {templateVersion, userId})])
        .catch(showError);
    }
  });
  useEffect(() => {
    if (hasBegun) {
      startAssignment();
    }
  }, [hasBegun, draft.assignmentId]);

  const submitReleases = async () => {
    const openAssignments = await listAssignments(database, {
      assetId: draft.assetId,
      templateId: draft.checklist.templateId,
    });
    const entries = openAssignments
      .filter(({startedBy}) => startedBy === userId)
      .map(buildReleaseEntry);
    if (entries.length > 0) {
      await outbox.submitEntries(entries);
    }
  };
  return () => submitReleases().catch(showError);
};
