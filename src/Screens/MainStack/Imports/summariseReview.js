import i18n from '@translations/i18n';

const DUPLICATE_CODES = ['likely_duplicate', 'serial_repeated'];
/** The option that the review step asks for, by the error code that it resolves. */
const OPTION_NAMES_BY_CODE = {
  time_ambiguous: 'clockFormat',
  week_start_missing: 'weekStart',
};

const findNoChangeKey = ({rowCount, unchangedCount, unappliedCount}) => {
  if (unappliedCount > 0) {
    return 'imports.nothingApplicable';
  }
  return rowCount && unchangedCount ? 'imports.nothingNew' : 'imports.noRows';
};

/** `problems` are the errors of `result` that neither a missing option nor a decision on a duplicate can remove. */
export const summariseReview = ({result, options}) => {
  const {errors, errorCount, duplicates = [], removedCount = 0} = result;
  const awaitsDecision = error =>
    DUPLICATE_CODES.includes(error.code) ||
    duplicates.some(
      ({row, code, decision}) =>
        row === error.row && code === error.code && !decision,
    );
  const awaitsOption = ({code}) =>
    code in OPTION_NAMES_BY_CODE && !options[OPTION_NAMES_BY_CODE[code]];
  const problems = errors.filter(
    error => !awaitsDecision(error) && !awaitsOption(error),
  );
  const changeCount = result.createdCount + result.updatedCount + removedCount;
  return {
    problems,
    problemCount: errorCount - (errors.length - problems.length),
    isOptionMissing: errors.some(awaitsOption),
    isAccepted:
      errorCount === 0 ||
      Boolean(options.skipInvalidRows && result.canSkipInvalidRows),
    changeCount,
    noChangeReason: changeCount === 0 && i18n.t(findNoChangeKey(result)),
  };
};
