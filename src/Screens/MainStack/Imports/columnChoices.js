/**
 * `choices` holds the field that the user chose for a column, by the column's key. The key is its header,
 * so the choices still apply to a corrected file whose columns have moved.
 */

export const IGNORED_FIELD = 'ignored';
export const CUSTOM_FIELD = 'customField';

const getColumnKey = (columns, index) => {
  const {header} = columns[index];
  const earlierColumns = columns
    .slice(0, index)
    .filter(column => column.header === header);
  return `${earlierColumns.length}:${header}`;
};

const findField = (result, name) =>
  result.importFields.find(field => field.name === name);

/** Returns the new choices. A field that takes one column leaves the column chosen for it before. */
export const chooseField = (result, choices, columnIndex, fieldName) => {
  const {isRepeatable} = findField(result, fieldName);
  const keptEntries = Object.entries(choices).filter(
    ([, name]) => isRepeatable || name !== fieldName,
  );
  return {
    ...Object.fromEntries(keptEntries),
    [getColumnKey(result.columns, columnIndex)]: fieldName,
  };
};

/** Returns the `columnMapping` of a request for the file that `result` describes. */
export const buildColumnMapping = (result, choices) => {
  const mapping = {};
  result.columns.forEach((_column, index) => {
    const field = findField(
      result,
      choices[getColumnKey(result.columns, index)],
    );
    if (field) {
      mapping[field.name] = field.isRepeatable
        ? [...(mapping[field.name] ?? []), index]
        : index;
    }
  });
  return mapping;
};

/** Returns the field name of each column. */
export const listColumnFields = (result, choices) => {
  const mapping = buildColumnMapping(result, choices);
  const unmatchedField = findField(result, CUSTOM_FIELD)?.name ?? IGNORED_FIELD;
  return result.columns.map(({field}, index) => {
    const isFieldTaken = Number.isInteger(mapping[field]);
    return (
      choices[getColumnKey(result.columns, index)] ??
      (isFieldTaken ? unmatchedField : field)
    );
  });
};
