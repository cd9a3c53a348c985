import {v4 as generateUuid} from 'uuid';
import {EMPTY_CONDITION} from '@components/Condition/conditionScores';
import {buildBlockOverlay} from './overlays';
import i18n from '@translations/i18n';
import {
  computeResult,
  EMPTY_ANSWER,
  failsInspection,
  isInspectionBlocking,
  isItemFailed,
  listAnsweredItems,
  NOT_APPLICABLE,
} from './inspectionRules';

/** @typedef {import('@api/schema').components['schemas']['InspectionInputRequest']} InspectionInput */

/** The API reserves the value `na` for N/A, so that text is sent in upper case. */
export const parseTextAnswer = text => {
  const value = text.trim();
  return value === NOT_APPLICABLE ? value.toUpperCase() : value || null;
};

export const getInspectionDraftKey = (assetId, templateId) =>
  `inspection:${assetId}:${templateId}`;

/** The draft holds its own copy of the items, so a template edit cannot change a check in progress. */
export const createInspectionDraft = ({
  assetId,
  assignmentId = null,
  checklist,
}) => ({
  id: generateUuid(),
  assetId,
  assignmentId,
  checklist,
  startedAt: new Date().toISOString(),
  answersByItemId: {},
  locationReason: null,
  condition: EMPTY_CONDITION,
});

export const applyAnswerChanges = (answersByItemId, itemId, changes) => ({
  ...answersByItemId,
  [itemId]: {...EMPTY_ANSWER, ...answersByItemId[itemId], ...changes},
});

export const listFailedItems = answeredItems =>
  answeredItems.filter(({item, answer}) => isItemFailed(item, answer.value));

/** Returns the first answered item that fails the whole inspection, if there is one. */
export const findBlockingItem = answeredItems =>
  answeredItems.find(({item, answer}) => failsInspection(item, answer.value));

export const isNoteRequired = (item, {value}) =>
  isItemFailed(item, value) || (item.critical && value === NOT_APPLICABLE);

const isPhotoRequired = (item, {value}) =>
  isItemFailed(item, value) ||
  (item.type === 'photo' && value !== NOT_APPLICABLE);

/** Returns which of `value`, `note` and `photoKeys` the answer still lacks. */
export const listMissingFields = (item, answer) =>
  [
    item.type !== 'photo' && answer.value === null && 'value',
    isNoteRequired(item, answer) && !answer.note.trim() && 'note',
    isPhotoRequired(item, answer) &&
      answer.photoKeys.length === 0 &&
      'photoKeys',
  ].filter(Boolean);

export const isAnswerComplete = ({item, answer}) =>
  listMissingFields(item, answer).length === 0;

export const getDraftProgress = draft => ({
  answeredCount: listAnsweredItems(draft).filter(isAnswerComplete).length,
  itemCount: draft.checklist.items.length,
});

/** A note or photo left from an earlier choice is hidden on screen, so it is not submitted. */
const buildAnswerBody = ({item, answer}) => ({
  itemId: item.id,
  value: answer.value,
  note: isNoteRequired(item, answer) ? answer.note.trim() : '',
  photoKeys: isPhotoRequired(item, answer) ? answer.photoKeys : [],
});

const describeBlock = answeredItems =>
  findBlockingItem(answeredItems)?.answer.note.trim() ??
  i18n.t('condition.unserviceableReason');

/**
 * @param {{position: object | null, isVerified: boolean, reason: string}} siteCheck
 * @returns {import('@sync/outboxStore').NewOutboxEntry}
 */
export const buildInspectionEntry = (draft, {position, isVerified, reason}) => {
  const answeredItems = listAnsweredItems(draft);
  const {photoKeys, score, aiScore, notes} = draft.condition;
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
    locationReason: isVerified ? '' : reason.trim(),
    aiCondition: {score, aiScore, notes},
    startedAt: draft.startedAt,
    submittedAt: new Date().toISOString(),
    // For display on this device until the record is sent. The server computes its own.
    result: computeResult(answeredItems),
    locationVerified: isVerified,
  };
  const block = {
    reason: describeBlock(answeredItems),
    blockedAt: body.submittedAt,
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
    overlays: isInspectionBlocking(body)
      ? [buildBlockOverlay(draft.assetId, block)]
      : [],
  };
};
