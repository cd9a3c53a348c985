/** Joins the parts of a subtitle, skipping empty ones: "PT-008 · Power tools". */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Returns the `{value, label}` options of named records. */
export const buildRecordOptions = records =>
  records.map(({id, name}) => ({value: id, label: name}));
