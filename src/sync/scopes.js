/**
 * A scope is a part of a working set that is the same for each of its users, so the device stores it once.
 * The server's `list_scopes` derives the same names.
 */
import {hasRole} from '@utils/roles';

const REGISTER_PREFIX = 'register:';
const USER_WORK_PREFIX = 'work:user:';
const TEAM_WORK_PREFIX = 'work:team:';

export const getRegisterScope = orgId => REGISTER_PREFIX + orgId;
export const getDirectoryScope = ({orgId, role}) =>
  `directory:${orgId}:${role}`;
export const getTeamScope = teamId => TEAM_WORK_PREFIX + teamId;
export const getPersonalScope = userId => `personal:${userId}`;

/** Supervisors and Admins share the open work of the whole organisation. */
export const getWorkScope = ({id, orgId, role}) =>
  hasRole({role}, 'supervisor')
    ? `work:organisation:${orgId}`
    : USER_WORK_PREFIX + id;

export const isRegisterScope = scope => scope.startsWith(REGISTER_PREFIX);

export const isStaffWorkScope = scope =>
  scope.startsWith(USER_WORK_PREFIX) || scope.startsWith(TEAM_WORK_PREFIX);

export const listScopes = user => [
  getRegisterScope(user.orgId),
  getDirectoryScope(user),
  getWorkScope(user),
  ...(hasRole(user, 'supervisor') ? [] : user.teamIds.map(getTeamScope)),
  getPersonalScope(user.id),
];

/** Returns the scopes to which the server will add the `record` of a create overlay. */
export const listNewRecordScopes = ({entity, record}, orgId) => {
  switch (entity) {
    case 'issue':
      return [getRegisterScope(orgId)];
    case 'loan':
      return [
        getWorkScope({orgId, role: 'supervisor'}),
        getWorkScope({id: record.borrowerUserId, role: 'staff'}),
      ];
    case 'user':
      return ['supervisor', 'admin'].map(role =>
        getDirectoryScope({orgId, role}),
      );
    default:
      throw new Error(`listNewRecordScopes has no case for entity ${entity}.`);
  }
};
