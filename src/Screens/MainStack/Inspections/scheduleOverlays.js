import moment from 'moment';
import {buildPatchOverlay} from '@domain/overlays';
import {listAssignments} from '@sync/queries/assignments';
import {isInspectionBlocking} from '@domain/inspectionRules';

/**
 * Returns the inspection's outbox `entry` with the effects that the server will give it: the
 * matching assignments are done, and the asset's last check and next due date move.
 */
export const addScheduleOverlays = async (
  database,
  entry,
  {asset, templateName},
) => {
  const {userId} = database;
  const {id: inspectionId, body} = entry;
  const {
    assetId,
    templateId,
    templateVersion,
    submittedAt,
    result,
    locationVerified,
  } = body;
  const movesDueDate =
    !isInspectionBlocking(body) && templateId === asset.templateId;

  const assetOverlay = buildPatchOverlay('asset', assetId, {
    hasHistory: true,
    conditionScore: body.aiCondition.score,
    lastCheckAt: submittedAt,
    lastCheck: {inspectionId, userId, templateName, result, locationVerified},
    ...(movesDueDate && {
      nextDueAt: moment
        .utc(submittedAt)
        .add(asset.intervalDays, 'days')
        .toISOString(),
    }),
  });
  const assignments = await listAssignments(database, {assetId, templateId});
  const assignmentOverlays = assignments.map(({id}) =>
    buildPatchOverlay('assignment', id, {
      status: 'done',
      completedAt: submittedAt,
      completedBy: userId,
      inspectionId,
      templateVersion,
    }),
  );
  return {
    ...entry,
    overlays: [...entry.overlays, assetOverlay, ...assignmentOverlays],
  };
};
