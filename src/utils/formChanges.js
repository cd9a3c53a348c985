import isEqual from 'react-fast-compare';

/** Returns the entries of `values` that differ from `initialValues`, so that a save undoes no other user's edit. */
export const selectChangedValues = (initialValues, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => !isEqual(value, initialValues[name]),
    ),
  );

/** Returns the entries of `values` that differ from any of `earlierVersions`, each of which may be the stored one. */
export const selectCorrections = (earlierVersions, values) =>
  Object.assign(
    {},
    ...earlierVersions.map(version => selectChangedValues(version, values)),
  );

/** Applies the additions, edits and removals from `base` to `local` on top of `remote`. */
export const mergeListChanges = (
  {base, local, remote},
  getKey = item => item,
) => {
  if (isEqual(base, remote)) {
    return local;
  }
  const localKeys = new Set(local.map(getKey));
  const itemsByKey = new Map(remote.map(item => [getKey(item), item]));
  base
    .filter(item => !localKeys.has(getKey(item)))
    .forEach(item => itemsByKey.delete(getKey(item)));
  local
    .filter(item => !base.some(baseItem => isEqual(item, baseItem)))
    .forEach(item => itemsByKey.set(getKey(item), item));
  return [...itemsByKey.values()];
};

/**
 * Returns `changes`, with each list that `listMergers` names merged into its value in `storedValues`.
 * `earlierVersions` has the form's initial values, then the changes of each earlier attempt.
 */
export const mergeChangedLists = (
  {earlierVersions, changes, storedValues},
  listMergers,
) =>
  Object.fromEntries(
    Object.entries(changes).map(([name, local]) => [
      name,
      name in listMergers
        ? earlierVersions
            .filter(version => name in version)
            .reduce(
              (remote, version) =>
                listMergers[name]({base: version[name], local, remote}),
              storedValues[name],
            )
        : local,
    ]),
  );
