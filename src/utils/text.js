/** Joins the parts of a subtitle, skipping empty ones: "PT-008 · Power tools". */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Puts each part on its own line, skipping empty ones. */
export const joinLines = (...parts) => parts.filter(Boolean).join('\n');

/** Returns the `{value, label}` options of named records. */
export const buildRecordOptions = records =>
  records.map(({id, name}) => ({value: id, label: name}));
