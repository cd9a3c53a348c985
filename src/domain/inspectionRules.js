/** The geofence and result rules. The server has the same; both are tested against test/rule-cases.json. */

const EARTH_RADIUS_M = 6371000;

export const NOT_APPLICABLE = 'na';
export const UNSERVICEABLE_SCORE = 1;

const convertToRadians = degrees => (degrees * Math.PI) / 180;

/** Returns the haversine distance. */
export const computeDistanceM = (position, site) => {
  const haversine =
    Math.sin(convertToRadians(site.lat - position.lat) / 2) ** 2 +
    Math.cos(convertToRadians(position.lat)) *
      Math.cos(convertToRadians(site.lat)) *
      Math.sin(convertToRadians(site.lng - position.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

export const isLocationVerified = (position, site) => {
  if (!position || position.accuracyM === null || position.isMocked) {
    return false;
  }
  return computeDistanceM(position, site) + position.accuracyM <= site.radiusM;
};

export const isItemAssessed = (item, value) =>
  ['pass_fail', 'number'].includes(item.type) && value !== NOT_APPLICABLE;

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

/** True if the inspection takes its asset out of service. */
export const isInspectionBlocking = ({result, aiCondition}) =>
  result === 'fail' || aiCondition.score === UNSERVICEABLE_SCORE;

/** `text` is what was typed in a number or text item; `value` is what it means. */
export const EMPTY_ANSWER = {value: null, text: '', note: '', photoKeys: []};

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
