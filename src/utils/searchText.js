/** Removes letter case and accents, so that "siân" matches "SIAN". */
export const normalizeSearchText = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export const splitSearchWords = text =>
  normalizeSearchText(text).split(/\s+/).filter(Boolean);

/** Returns the options whose `label` contains every word of `search`. */
export const filterOptions = (options, search) => {
  const words = splitSearchWords(search);
  return options.filter(({label}) =>
    words.every(word => normalizeSearchText(label).includes(word)),
  );
};
