/** A change is `{label, before, after}`. An addition has a null `before`, and a removal a null `after`. */
import i18n from '@translations/i18n';

const MAX_PREVIEW_COUNT = 3;

const describeValue = value => value || i18n.t('audit.noValue');

/** Returns the text that precedes the latest value. It is empty for an addition or a removal. */
export const describePreviousValue = ({before, after}) =>
  before === null || after === null
    ? ''
    : i18n.t('audit.previousValue', {value: describeValue(before)});

export const describeLatestValue = ({before, after}) =>
  describeValue(after ?? before);

/** Returns the `changes` that a list shows for `entry`, and how many it omits. Only an update has any. */
export const buildChangePreview = entry => {
  const changes = entry.before && entry.after ? entry.changes : [];
  return {
    changes: changes.slice(0, MAX_PREVIEW_COUNT),
    omittedCount: Math.max(changes.length - MAX_PREVIEW_COUNT, 0),
  };
};
