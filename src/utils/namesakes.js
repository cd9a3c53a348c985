import i18n from '@translations/i18n';
import {describeUserRole} from './describeUserRole';
import {splitSearchWords} from './searchText';

const ID_PREFIX_LENGTH = 4;

/** Names that differ only in letter case, accents, punctuation or spacing share a group. */
export const groupByName = records => {
  const groups = new Map();
  for (const record of records) {
    const key = splitSearchWords(record.name).join(' ');
    groups.set(key, [...(groups.get(key) ?? []), record]);
  }
  return groups;
};

/** Returns `[id, qualifier]` for each of `namesakes`: its first detail that no other has, or part of its id. */
const chooseQualifiers = (namesakes, listDetails) => {
  const detailLists = namesakes.map(listDetails);
  const isUnique = (detail, index) =>
    detail !== null &&
    detailLists.filter(details => details[index] === detail).length === 1;
  return namesakes.map(({id}, index) => [
    id,
    detailLists[index].find(isUnique) ??
      `#${id.slice(0, ID_PREFIX_LENGTH).toUpperCase()}`,
  ]);
};

/**
 * Returns `records` with a `name` that tells namesakes apart, "Sam Reed (Supervisor)", and their `storedName`.
 * @param listDetails returns a record's candidate qualifiers. Null is skipped, and '' leaves the name as it is.
 */
const qualifyNames = (records, listDetails) => {
  const qualifiersById = new Map(
    [...groupByName(records).values()]
      .filter(group => group.length > 1)
      .flatMap(namesakes => chooseQualifiers(namesakes, listDetails)),
  );
  return records.map(record => {
    const qualifier = qualifiersById.get(record.id);
    const name = qualifier ? `${record.name} (${qualifier})` : record.name;
    return {...record, name, storedName: record.name};
  });
};

/** The server gives Staff no colleague's `email` or `phone`, so neither can appear on their screens. */
export const qualifyUserNames = (users, teams) =>
  qualifyNames(users, user => [
    describeUserRole(user),
    user.active ? null : i18n.t('people.statuses.deactivated'),
    teams
      .filter(team => user.teamIds.includes(team.id))
      .map(team => team.name)
      .join(', ') || null,
    user.active ? '' : null,
    user.email || user.phone || null,
  ]);

export const qualifyTemplateNames = templates =>
  qualifyNames(templates, ({archivedAt, items, version}) => [
    archivedAt ? i18n.t('templates.tabs.archived') : '',
    i18n.t('templates.itemCount', {count: items.length}),
    i18n.t('templates.version', {version}),
  ]);
