/** The server has the same rules; both are tested on test/rule-cases.json. */

// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};
const LETTER_PATTERN = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);
const ACCENT_OR_PUNCTUATION_PATTERN =
  /[\u0300-\u036f!-/:-@[-`{-~\u02bc\u2010-\u205e\u2212]/g;

/** Removes letter case, accents and punctuation, so that "siân" matches "SIAN" and "PT008" matches "PT-008". */
export const normalizeSearchText = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LETTER_PATTERN, letter => BASE_LETTERS[letter])
    .replace(ACCENT_OR_PUNCTUATION_PATTERN, '');

const CODE_FIELD_NAMES = ['assetTag', 'serial'];

/** Returns the text in which a search looks for its words. A tag or serial number is one word. */
export const buildSearchText = (record, fieldNames) =>
  normalizeSearchText(
    fieldNames
      .filter(fieldName => record[fieldName])
      .map(fieldName =>
        CODE_FIELD_NAMES.includes(fieldName)
          ? record[fieldName].replaceAll(' ', '')
          : record[fieldName],
      )
      .flat()
      .join(' '),
  );

export const splitSearchWords = text =>
  normalizeSearchText(text).split(/\s+/).filter(Boolean);

/** Returns the options whose `label` contains every word of `search`. */
export const filterOptions = (options, search) => {
  const words = splitSearchWords(search);
  return options.filter(({label}) =>
    words.every(word => normalizeSearchText(label).includes(word)),
  );
};
