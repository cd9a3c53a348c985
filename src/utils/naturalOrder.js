/** The server has the same order; both are tested on test/rule-cases.json. */
import {normalizeSearchText} from './searchText';

const NUMBER_WIDTH = 10;
// Sorts before every character of a key, so a later text only breaks ties.
const KEY_SEPARATOR = '\x01';

const padNumbers = text =>
  text.replace(/0*(\d+)/g, (match, digits) =>
    digits.padStart(NUMBER_WIDTH, '0'),
  );

/** Returns a key whose binary order puts "Ladder 2" before "Ladder 10", and "Ł" with "L". */
export const buildSortKey = (...texts) =>
  texts.map(text => normalizeSearchText(padNumbers(text))).join(KEY_SEPARATOR);

/** Returns a copy of `items` in the natural order of `getText(item)`. */
export const sortNaturally = (items, getText = String) =>
  items
    .map(item => ({item, key: buildSortKey(getText(item))}))
    .sort(
      (first, second) =>
        Number(first.key > second.key) - Number(first.key < second.key),
    )
    .map(({item}) => item);
