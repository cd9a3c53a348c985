import {getCurrentTimestamp} from '@utils/clock';
import {isLocationVerified} from './geofence';
import {isNoteRequired, isPhotoRequired} from './inspectionDraft';
import {buildInspectionOverlays} from './inspectionOverlays';
import {
  areCriticalItemsSkipped,
  buildConditionBody,
  computeResult,
  isNothingInspected,
  listAnsweredItems,
  listFailedItems,
} from './inspectionRules';
import {clampTimestamp} from './timestamps';

/** @typedef {import('@api/schema').components['schemas']['InspectionInputRequest']} InspectionInput */

/**
 * @typedef {object} InspectionContext what the device holds when the inspection is submitted
 * @property {object} asset
 * @property {object} site
 * @property {string} userId
 * @property {object[]} assignments the open assignments of the asset
 * @property {object[]} openIssues the unresolved issues of the asset
 * @property {object[]} [shifts] the user's shifts around the time of the inspection
 */

/** A note or photo left from an earlier choice is hidden on screen, so it is not submitted. */
const buildAnswerBody = ({item, answer}) => ({
  itemId: item.id,
  value: answer.value,
  note: isNoteRequired(item, answer) ? answer.note.trim() : '',
  photoKeys: isPhotoRequired(item, answer) ? answer.photoKeys : [],
});

const listFlags = answeredItems => {
  if (isNothingInspected(answeredItems)) {
    return ['nothing_inspected'];
  }
  return areCriticalItemsSkipped(answeredItems)
    ? ['critical_items_skipped']
    : [];
};

/**
 * @param {InspectionContext} context
 * @returns {import('@sync/outboxStore').NewOutboxEntry}
 */
export const buildInspectionEntry = (draft, context) => {
  const answeredItems = listAnsweredItems(draft);
  const {photoKeys} = draft.condition;
  const position = draft.reading?.position;
  const isVerified = isLocationVerified(position, context.site);
  /** @type {InspectionInput} */
  const body = {
    assetId: draft.assetId,
    assignmentId: draft.assignmentId,
    templateId: draft.checklist.templateId,
    templateVersion: draft.checklist.version,
    answers: answeredItems.map(buildAnswerBody),
    photoKeys,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    accuracyM: position?.accuracyM ?? null,
    isPositionMocked: position?.isMocked ?? false,
    locationReason: isVerified ? '' : (draft.locationReason ?? '').trim(),
    aiCondition: buildConditionBody(draft.condition),
    startedAt: draft.startedAt,
    submittedAt: clampTimestamp(getCurrentTimestamp(), draft.startedAt),
    // For display on this device until the record is sent. The server computes its own.
    result: computeResult(answeredItems),
    locationVerified: isVerified,
    failedItemLabels: listFailedItems(answeredItems).map(
      ({item}) => item.label,
    ),
    flags: listFlags(answeredItems),
  };
  return {
    id: draft.id,
    kind: 'inspection',
    assetId: draft.assetId,
    url: '/inspections',
    body,
    mediaKeys: [
      ...body.answers.flatMap(answer => answer.photoKeys),
      ...photoKeys,
    ],
    overlays: buildInspectionOverlays(
      {...body, id: draft.id},
      {...context, answeredItems, templateName: draft.checklist.name},
    ),
  };
};
