import {del, get, keys, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import {getControls} from '../preview/controls';
import {assertWritable} from './files';
import {createSqlJsDatabase} from './sqlJsDatabase';

const KEY_PREFIX = 'databases/';

export const database = createSqlJsDatabase({
  sqlJsPromise: initSqlJs({locateFile: () => '/preview/sqlite.wasm'}),
  readBytes: name => get(KEY_PREFIX + name),
  writeBytes: (name, bytes) => set(KEY_PREFIX + name, bytes),
  deleteBytes: name => del(KEY_PREFIX + name),
  listNames: async () =>
    (await keys())
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length)),
  assertWritable,
  isPersistent: () => getControls().isDatabasePersistent,
});
