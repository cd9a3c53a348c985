/** A change is `{label, before, after}`. A creation has no `before`, and a deletion a null `after`. */
import i18n from '@translations/i18n';

export const isReplacement = ({before, after}) =>
  Boolean(before) && after !== null;

export const describeLatestValue = ({before, after}) =>
  (after ?? before) || i18n.t('audit.noValue');
