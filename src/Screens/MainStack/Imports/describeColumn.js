import i18n from '@translations/i18n';

export const describeColumn = ({header}, index) =>
  header || i18n.t('imports.unnamedColumn', {number: index + 1});
