import i18n from '@translations/i18n';

const BYTE_ORDER_MARK = '\ufeff';
/** The server leaves out a column with this header, so the corrected file can be imported as it is. */
const PROBLEM_HEADER = 'Import problem';

export const describeProblem = ({code, value}) =>
  i18n.t([`imports.problems.${code}`, 'errors.validation_error'], {value});

/** The apostrophe stops a spreadsheet from evaluating the text. An import removes it. */
const formatCell = text =>
  `"${text.replace(/^[-=+@]/, "'$&").replaceAll('"', '""')}"`;

/** Returns the invalid rows of an import's `result`, each followed by its problems. */
export const buildInvalidRowsCsv = ({columns, invalidRows, errors}) => {
  const headers = columns.map(({header}) => header);
  const rows = invalidRows.map(({row, cells}) => {
    const problems = errors
      .filter(error => error.row === row)
      .map(error => `${error.column}: ${describeProblem(error)}`);
    return [
      ...headers.map((_header, index) => cells[index] ?? ''),
      [`${i18n.t('imports.row', {row})}.`, ...problems].join(' '),
      ...cells.slice(headers.length),
    ];
  });
  const lines = [[...headers, PROBLEM_HEADER], ...rows].map(cells =>
    cells.map(formatCell).join(','),
  );
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
};
