import {filterOptions} from './searchText';

/** Returns the records that contain every word of `search` in one of `fieldNames`. */
export const searchRecords = (records, search, fieldNames) =>
  filterOptions(
    records.map(record => ({
      value: record,
      label: fieldNames.map(fieldName => record[fieldName]).join(' '),
    })),
    search,
  ).map(option => option.value);
