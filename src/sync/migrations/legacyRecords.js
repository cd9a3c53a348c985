/** Divides the working set in a legacy database into scopes. */
import {REQUEST_RECORD_REBUILD} from '../recordRebuild';
import {
  getDirectoryScope,
  getPersonalScope,
  getRegisterScope,
  getTeamScope,
  getWorkScope,
  listScopes,
} from '../scopes';

const WORK_ENTITIES = [
  'assignment',
  'loan',
  'loanRequest',
  'qualification',
  'shift',
];
const PERSONAL_ENTITIES = ['notification', 'notificationSettings'];

const getRecordScope = (entity, record, user) => {
  if (entity === 'user') {
    return getDirectoryScope(user);
  }
  if (WORK_ENTITIES.includes(entity)) {
    return record.teamId && user.role === 'staff'
      ? getTeamScope(record.teamId)
      : getWorkScope(user);
  }
  return PERSONAL_ENTITIES.includes(entity)
    ? getPersonalScope(user.id)
    : getRegisterScope(user.orgId);
};

/** Adds the fields that version 1.1.0 lacked, and clears those that only `user` was allowed to read. */
const convertRecord = (entity, record, user) => {
  if (entity === 'loanRequest') {
    return {startAt: record.requestedAt, ...record};
  }
  if (entity === 'user') {
    return {
      canSignIn: true,
      ...record,
      pushTokens: null,
      ...(user.role === 'staff' && {email: null, phone: null}),
    };
  }
  return record;
};

/** A scope that an earlier import has stored is skipped. No scope gets a cursor, so its next pull is a full one. */
export const buildRecordImport = async (
  connection,
  {legacyConnection, user, pullState},
) => {
  const {epoch = null, lastSyncedAt = null} = pullState;
  const storedScopes = await connection.selectRows(
    'SELECT name FROM scopes',
    [],
  );
  const newScopes = listScopes(user).filter(
    scope => !storedScopes.some(({name}) => name === scope),
  );
  const rows = await legacyConnection.selectRows(
    'SELECT entity, id, server_data FROM records WHERE server_data IS NOT NULL',
    [],
  );

  const statements = newScopes.map(scope => [
    'INSERT INTO scopes (name, epoch, last_synced_at_ms, pulled_at_ms) VALUES (?, ?, ?, ?)',
    [scope, epoch, lastSyncedAt, lastSyncedAt ?? 0],
  ]);
  for (const {entity, id, server_data: serverData} of rows) {
    const record = convertRecord(entity, JSON.parse(serverData), user);
    const scope = getRecordScope(entity, record, user);
    if (newScopes.includes(scope)) {
      statements.push([
        'INSERT INTO device_records (entity, id, scope, data, server_data) VALUES (?1, ?2, ?3, ?4, ?4)',
        [entity, id, scope, JSON.stringify(record)],
      ]);
    }
  }
  return [...statements, [REQUEST_RECORD_REBUILD]];
};
