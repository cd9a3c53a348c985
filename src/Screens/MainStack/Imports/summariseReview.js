import i18n from '@translations/i18n';

const DUPLICATE_CODES = ['likely_duplicate', 'serial_repeated'];

const findNoChangeKey = ({rowCount, unchangedCount, unappliedCount}) => {
  if (unappliedCount > 0) {
    return 'imports.nothingApplicable';
  }
  return rowCount && unchangedCount ? 'imports.nothingNew' : 'imports.noRows';
};

/** `problems` are the errors of `result` that no decision on a duplicate can remove. */
export const summariseReview = ({result, options}) => {
  const {errors, errorCount, duplicates = [], removedCount = 0} = result;
  const awaitsDecision = error =>
    DUPLICATE_CODES.includes(error.code) ||
    duplicates.some(
      ({row, code, decision}) =>
        row === error.row && code === error.code && !decision,
    );
  const problems = errors.filter(error => !awaitsDecision(error));
  const changeCount = result.createdCount + result.updatedCount + removedCount;
  return {
    problems,
    problemCount: errorCount - (errors.length - problems.length),
    isAccepted:
      errorCount === 0 ||
      Boolean(options.skipInvalidRows && result.canSkipInvalidRows),
    changeCount,
    noChangeReason: changeCount === 0 && i18n.t(findNoChangeKey(result)),
  };
};
