export const getMetadata = async (database, key) =>
  (
    await database.selectData('SELECT data FROM metadata WHERE key = ?', [key])
  )[0] ?? null;

export const buildMetadataStatement = (key, value) => [
  'INSERT OR REPLACE INTO metadata (key, data) VALUES (?, ?)',
  [key, JSON.stringify(value)],
];
