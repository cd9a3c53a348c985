/** Small values of one user. */
import {OWN_USER_ID} from './userDatabase';

export const getMetadata = async (database, key) => {
  const [value = null] = await database.selectData(
    'SELECT data FROM metadata WHERE key = ?',
    [key],
    ['metadata'],
  );
  return value;
};

export const buildMetadataStatement = (key, value, entities = ['metadata']) => [
  'INSERT OR REPLACE INTO device_metadata (user_id, key, data) VALUES (?, ?, ?)',
  [OWN_USER_ID, key, JSON.stringify(value)],
  entities,
];
