/** The server's division of a working set into scopes. */
const WORK_ENTITIES = [
  'assignment',
  'loan',
  'loanRequest',
  'qualification',
  'shift',
];

const getScopesByKind = ({id, orgId, role}) => ({
  register: `register:${orgId}`,
  directory: `directory:${orgId}:${role}`,
  work: role === 'staff' ? `work:user:${id}` : `work:organisation:${orgId}`,
  personal: `personal:${id}`,
});

const getScopeKind = entity => {
  if (entity === 'user') {
    return 'directory';
  }
  if (entity.startsWith('notification')) {
    return 'personal';
  }
  return WORK_ENTITIES.includes(entity) ? 'work' : 'register';
};

export const listScopeNames = user => [
  ...Object.values(getScopesByKind(user)),
  ...(user.role === 'staff' ? user.teamIds.map(id => `work:team:${id}`) : []),
];

/** Gives each of `changes` that has no `scope` the one in which `user` would pull it. */
export const addScopes = (changes, user) =>
  changes.map(change => ({
    scope: getScopesByKind(user)[getScopeKind(change.entity)],
    ...change,
  }));

/** Returns the `changes`, `cursor` and `scopes` of a page for `user`. */
export const buildPageFields = (
  user,
  {changes, cursor, startsFullPull = false},
) => ({
  changes: addScopes(changes, user),
  cursor,
  scopes: listScopeNames(user).map(name => ({name, cursor, startsFullPull})),
});
