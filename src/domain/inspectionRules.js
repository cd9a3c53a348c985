/** The result of an inspection. The server has the same rules; both are tested on test/rule-cases.json. */

export const NOT_APPLICABLE = 'na';
export const UNSERVICEABLE_SCORE = 1;

const isItemAssessable = item => ['pass_fail', 'number'].includes(item.type);

export const isItemAssessed = (item, value) =>
  isItemAssessable(item) && value !== NOT_APPLICABLE;

export const isItemFailed = (item, value) => {
  if (item.type === 'number' && typeof value === 'number') {
    return value < (item.min ?? -Infinity) || value > (item.max ?? Infinity);
  }
  return item.type === 'pass_fail' && value === 'fail';
};

export const failsInspection = (item, value) =>
  isItemFailed(item, value) && (item.critical || item.type === 'number');

/** @param {{item: object, answer: {value: unknown}}[]} answeredItems */
export const computeResult = answeredItems =>
  answeredItems.some(({item, answer}) => failsInspection(item, answer.value))
    ? 'fail'
    : 'pass';

export const listFailedItems = answeredItems =>
  answeredItems.filter(({item, answer}) => isItemFailed(item, answer.value));

/** Returns the first answered item that fails the whole inspection, if there is one. */
export const findBlockingItem = answeredItems =>
  answeredItems.find(({item, answer}) => failsInspection(item, answer.value));

const areAllNotApplicable = answeredItems =>
  answeredItems.length > 0 &&
  answeredItems.every(({answer}) => answer.value === NOT_APPLICABLE);

/** True if there are pass/fail or number items, and every one is N/A. */
export const isNothingInspected = answeredItems =>
  areAllNotApplicable(answeredItems.filter(({item}) => isItemAssessable(item)));

/** True if there are critical items, and every one is N/A. */
export const areCriticalItemsSkipped = answeredItems =>
  areAllNotApplicable(answeredItems.filter(({item}) => item.critical));

/** True if the inspection takes its asset out of service. */
export const isInspectionBlocking = ({result, aiCondition}) =>
  result === 'fail' || aiCondition.score === UNSERVICEABLE_SCORE;

/** `text` is what was typed in a number or text item; `value` is what it means. */
export const EMPTY_ANSWER = {value: null, text: '', note: '', photoKeys: []};

/**
 * `score` is the user's final value; `aiScore` and `notes` are the assessment's.
 * `isPreselected` is true while `score` comes from the assessment and not from the user.
 * An assessment adds `suspectRegions`, or `refusalReason` and `refusedPhotoIndex`.
 */
export const EMPTY_CONDITION = {
  score: null,
  isPreselected: false,
  aiScore: null,
  notes: '',
  photoKeys: [],
};

/** Returns the fields of a draft's condition that the server stores, apart from its photos. */
export const buildConditionBody = ({score, aiScore, notes, refusalReason}) => ({
  score,
  aiScore,
  notes,
  refusalReason,
});

export const listAnsweredItems = draft =>
  draft.checklist.items.map(item => ({
    item,
    answer: draft.answersByItemId[item.id] ?? EMPTY_ANSWER,
  }));

/** True if submitting the inspection `draft` would take its asset out of service. */
export const isDraftBlocking = draft =>
  isInspectionBlocking({
    result: computeResult(listAnsweredItems(draft)),
    aiCondition: draft.condition,
  });
