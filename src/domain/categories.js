/** Must agree with the server's `build_name_key`. */
export const buildNameKey = name =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('’', "'")
    .trim()
    .replace(/\s+/g, ' ');

/** A current name comes before a former one, as on the server. */
export const findCategoryByName = (categories, name) => {
  const isMatch = candidate => buildNameKey(candidate) === buildNameKey(name);
  return (
    categories.find(category => isMatch(category.name)) ??
    categories.find(category => category.formerNames.some(isMatch))
  );
};

const buildSettingsKey = schedules =>
  schedules
    .map(({templateId, intervalCount, intervalUnit, isUseBased, teamId}) =>
      [templateId, intervalCount, intervalUnit, isUseBased, teamId].join(),
    )
    .sort()
    .join(';');

/** False if `category` is absent or has no default schedules. */
export const differsFromCategory = (asset, category) =>
  category?.schedules.length > 0 &&
  buildSettingsKey(asset.schedules) !== buildSettingsKey(category.schedules);
