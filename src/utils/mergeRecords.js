/** Combines fetched and local records, newest first by `timeField`. The server's copy of a record wins. */
export const mergeRecords = (
  serverRecords = [],
  localRecords = [],
  timeField,
) => {
  const recordsById = new Map(
    [...localRecords, ...serverRecords].map(record => [record.id, record]),
  );
  return [...recordsById.values()].sort(
    (first, second) =>
      Date.parse(second[timeField]) - Date.parse(first[timeField]),
  );
};
