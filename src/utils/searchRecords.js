import {buildSearchText, splitSearchWords} from './searchText';

/** Returns the records that contain every word of `search` in one of `fieldNames`. */
export const searchRecords = (records, search, fieldNames) => {
  const words = splitSearchWords(search);
  return records.filter(record =>
    words.every(word => buildSearchText(record, fieldNames).includes(word)),
  );
};
