/** Wraps an async `operation(key)` so that it runs once for each `key`. A run that rejects is repeated by the next call. */
export const memoiseAsync = operation => {
  const resultsByKey = new Map();
  return key => {
    if (!resultsByKey.has(key)) {
      const result = operation(key).catch(error => {
        resultsByKey.delete(key);
        throw error;
      });
      resultsByKey.set(key, result);
    }
    return resultsByKey.get(key);
  };
};
