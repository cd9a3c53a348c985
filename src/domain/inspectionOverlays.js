/** The effects that the server will give an unsent inspection, as overlays. */
import {v5 as deriveUuid} from 'uuid';
import i18n from '@translations/i18n';
import {isCompletedImplicitly} from './assignmentState';
import {countsAsPass} from './inspectionOutcome';
import {
  failsInspection,
  findBlockingItem,
  isInspectionBlocking,
  listFailedItems,
} from './inspectionRules';
import {buildIssueOverlays} from './issueDraft';
import {findMeterAnswer, recordMeterReading} from './meters';
import {
  buildBlockOverlay,
  buildOperationOverlay,
  buildPatchOverlay,
} from './overlays';
import {findShiftEnd, getPassTimestamp} from './schedules';

const buildBlockOverlays = (inspection, {answeredItems}) => {
  if (!isInspectionBlocking(inspection)) {
    return [];
  }
  const reason =
    findBlockingItem(answeredItems)?.answer.note.trim() ??
    i18n.t('condition.unserviceableReason');
  return [
    buildBlockOverlay(inspection.assetId, {
      reason,
      blockedAt: inspection.submittedAt,
    }),
  ];
};

const buildLastCheckOverlays = (inspection, {userId, templateName}) => {
  const {id, result, locationVerified, failedItemLabels, flags} = inspection;
  if (flags.includes('nothing_inspected')) {
    return [];
  }
  return [
    buildOperationOverlay(inspection.assetId, {
      type: 'setLastCheck',
      checkedAt: inspection.submittedAt,
      lastCheck: {
        inspectionId: id,
        userId,
        templateName,
        result,
        locationVerified,
        conditionScore: inspection.aiCondition.score,
        failedItemLabels,
        flags,
      },
    }),
  ];
};

const findReading = ({submittedAt}, {answeredItems}) => {
  const meterAnswer = findMeterAnswer(answeredItems);
  return (
    meterAnswer && {
      value: meterAnswer.answer.value,
      unit: meterAnswer.item.unit,
      readAt: submittedAt,
    }
  );
};

const buildMeterOverlays = (inspection, context) => {
  const reading = findReading(inspection, context);
  return reading
    ? [
        buildOperationOverlay(inspection.assetId, {
          type: 'recordMeterReading',
          ...reading,
        }),
      ]
    : [];
};

const buildScheduleOverlays = (inspection, context) => {
  if (!countsAsPass(inspection)) {
    return [];
  }
  const {assetId, templateId, startedAt, submittedAt} = inspection;
  const {asset, site, shifts = []} = context;
  const reading = findReading(inspection, context);
  const {meterReading} = reading ? recordMeterReading(asset, reading) : asset;
  return [
    buildOperationOverlay(assetId, {
      type: 'renewSchedule',
      templateId,
      startedAt,
      submittedAt,
      timeZone: site.timeZone,
      shiftEndAt: findShiftEnd(shifts, getPassTimestamp(inspection)),
      meterReading,
    }),
  ];
};

const buildAssignmentOverlays = (
  inspection,
  {asset, site, userId, assignments},
) => {
  if (!countsAsPass(inspection) && !isInspectionBlocking(inspection)) {
    return [];
  }
  const isCompleted = assignment =>
    assignment.templateId === inspection.templateId &&
    (assignment.id === inspection.assignmentId ||
      isCompletedImplicitly(assignment, {
        timestamp: getPassTimestamp(inspection),
        timeZone: site.timeZone,
      }));
  // The asset also lists the one-off assignments of other users, which a Staff device does not hold.
  const {oneOffAssignments = []} = asset;
  return [
    buildOperationOverlay(asset.id, {
      type: 'removeOneOffAssignments',
      assignmentIds: oneOffAssignments.filter(isCompleted).map(({id}) => id),
    }),
    ...assignments.filter(isCompleted).map(({id}) =>
      buildPatchOverlay('assignment', id, {
        status: 'done',
        completedAt: inspection.submittedAt,
        completedBy: userId,
        inspectionId: inspection.id,
        templateVersion: inspection.templateVersion,
      }),
    ),
  ];
};

/** A failed non-critical item opens an issue, unless one is already open for that item. */
const buildItemIssueOverlays = (
  inspection,
  {answeredItems, site, userId, openIssues},
) =>
  listFailedItems(answeredItems)
    .filter(({item, answer}) => !failsInspection(item, answer.value))
    .filter(({item}) => !openIssues.some(({itemId}) => itemId === item.id))
    .flatMap(({item, answer}) =>
      buildIssueOverlays({
        // The server derives the same id.
        id: deriveUuid(item.id, inspection.id),
        assetId: inspection.assetId,
        siteId: site.id,
        inspectionId: inspection.id,
        itemId: item.id,
        severity: 'medium',
        isBlocking: false,
        description: i18n.t('issues.failedItem', {
          note: answer.note.trim(),
          label: item.label,
        }),
        photoKeys: answer.photoKeys,
        reportedBy: userId,
        reportedAt: inspection.submittedAt,
      }),
    );

/** @param context the `InspectionContext` of inspectionEntry.js, with `answeredItems` and `templateName` */
export const buildInspectionOverlays = (inspection, context) => [
  buildPatchOverlay('asset', inspection.assetId, {hasHistory: true}),
  ...buildBlockOverlays(inspection, context),
  ...buildLastCheckOverlays(inspection, context),
  ...buildMeterOverlays(inspection, context),
  ...buildScheduleOverlays(inspection, context),
  ...buildAssignmentOverlays(inspection, context),
  ...buildItemIssueOverlays(inspection, context),
];
