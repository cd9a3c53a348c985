export const getMetadata = async (database, key) => {
  const [value = null] = await database.selectData(
    'SELECT data FROM metadata WHERE key = ?',
    [key],
    ['metadata'],
  );
  return value;
};

export const buildMetadataStatement = (key, value, entities = ['metadata']) => [
  'INSERT OR REPLACE INTO metadata (key, data) VALUES (?, ?)',
  [key, JSON.stringify(value)],
  entities,
];
