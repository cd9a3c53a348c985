import {v4 as generateUuid} from 'uuid';
import {getCurrentTime, getCurrentTimestamp} from '@utils/clock';
import {
  EMPTY_ANSWER,
  EMPTY_CONDITION,
  isItemFailed,
  listAnsweredItems,
  listFailedItems,
  NOT_APPLICABLE,
  UNSERVICEABLE_SCORE,
} from './inspectionRules';
import {findMeterAnswer, findReadingFlag, getCurrentReading} from './meters';
import {hasSubmittedBlock, listRestrictions} from './restrictions';
import {getAssetStatus} from './timedBlocks';
import {areAnswersExpired} from './schedules';
import {clampTimestamp, isEarlier} from './timestamps';

/** The API reserves the value `na` for N/A, so that text is sent in upper case. */
export const parseTextAnswer = text => {
  const value = text.trim();
  return value === NOT_APPLICABLE ? value.toUpperCase() : value || null;
};

export const getInspectionDraftKey = (assetId, templateId) =>
  `inspection:${assetId}:${templateId}`;

const getBlockedAt = asset =>
  hasSubmittedBlock(listRestrictions(asset, {at: getCurrentTime()}))
    ? getAssetStatus(asset, {at: getCurrentTime()}).statusChangedAt
    : null;

/** A slow clock must not date an inspection before a block or repair that the device already knows of. */
const getStartTimestamp = asset =>
  clampTimestamp(
    clampTimestamp(getCurrentTimestamp(), getBlockedAt(asset)),
    asset.returnedToServiceAt,
  );

/**
 * The draft holds its own copy of the items, so a template edit cannot change an inspection in
 * progress. `reading` is where its answers were given; see geofence.js.
 */
export const createInspectionDraft = ({
  asset,
  assignmentId = null,
  checklist,
}) => ({
  id: generateUuid(),
  assetId: asset.id,
  assignmentId,
  checklist,
  startedAt: getStartTimestamp(asset),
  restartReason: null,
  answersByItemId: {},
  reading: null,
  locationReason: null,
  condition: EMPTY_CONDITION,
});

export const hasAnswers = ({answersByItemId, condition}) =>
  Object.keys(answersByItemId).length > 0 || condition.score !== null;

/** @returns {'blocked' | 'repaired' | 'expired' | null} why the passed answers of `draft` no longer describe `asset` */
export const getStaleReason = ({startedAt}, asset) => {
  if (isEarlier(startedAt, getBlockedAt(asset))) {
    return 'blocked';
  }
  if (isEarlier(startedAt, asset.returnedToServiceAt)) {
    return 'repaired';
  }
  return areAnswersExpired(startedAt, getCurrentTimestamp()) ? 'expired' : null;
};

/**
 * Returns a stale `draft` started again, with only its failed answers and an Unserviceable score.
 * If it has neither, it also drops its position and takes `checklist`, as a new draft would.
 */
export const restartDraft = (draft, {asset, checklist}) => {
  const failedItems = listFailedItems(listAnsweredItems(draft));
  const isUnserviceable = draft.condition.score === UNSERVICEABLE_SCORE;
  const restartedDraft = {
    ...draft,
    startedAt: getStartTimestamp(asset),
    restartReason: hasAnswers(draft) ? getStaleReason(draft, asset) : null,
    answersByItemId: Object.fromEntries(
      failedItems.map(({item, answer}) => [item.id, answer]),
    ),
    condition: isUnserviceable ? draft.condition : EMPTY_CONDITION,
  };
  return hasAnswers(restartedDraft)
    ? restartedDraft
    : {...restartedDraft, checklist, reading: null, locationReason: null};
};

export const applyAnswerChanges = (answersByItemId, itemId, changes) => ({
  ...answersByItemId,
  [itemId]: {...EMPTY_ANSWER, ...answersByItemId[itemId], ...changes},
});

/** True if the user has confirmed this implausible meter reading, and has not changed it since. */
export const isReadingConfirmed = ({value, confirmedReading}) =>
  confirmedReading !== undefined && value === confirmedReading;

/** Returns the `{itemId, value, unit, flag}` of an implausible meter reading that still needs confirming, or null. */
export const findUnconfirmedReading = (draft, asset) => {
  const meterAnswer = findMeterAnswer(listAnsweredItems(draft));
  if (!meterAnswer || isReadingConfirmed(meterAnswer.answer)) {
    return null;
  }
  const {id: itemId, unit} = meterAnswer.item;
  const {value} = meterAnswer.answer;
  const flag = findReadingFlag(
    {value, unit, readAt: getCurrentTimestamp()},
    getCurrentReading(asset),
  );
  return flag && {itemId, value, unit, flag};
};

export const isNoteRequired = (item, answer) =>
  isItemFailed(item, answer.value) ||
  (item.critical && answer.value === NOT_APPLICABLE) ||
  isReadingConfirmed(answer);

export const isPhotoRequired = (item, {value}) =>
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

/** Returns the distinct notes of `draft`, one a line. */
export const joinNotes = draft => {
  const notes = listAnsweredItems(draft)
    .filter(({item, answer}) => isNoteRequired(item, answer))
    .map(({answer}) => answer.note.trim());
  return [...new Set(notes)].join('\n');
};

export const getDraftProgress = draft => ({
  answeredCount: listAnsweredItems(draft).filter(isAnswerComplete).length,
  itemCount: draft.checklist.items.length,
});
