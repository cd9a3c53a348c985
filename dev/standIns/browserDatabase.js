import {get, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import {getControls} from '../preview/controls';
import {assertWritable} from './files';
import {createSqlJsDatabase} from './sqlJsDatabase';

export const database = createSqlJsDatabase({
  sqlJsPromise: initSqlJs({locateFile: () => '/preview/sqlite.wasm'}),
  readBytes: name => get(`databases/${name}`),
  writeBytes: (name, bytes) => set(`databases/${name}`, bytes),
  assertWritable,
  isPersistent: () => getControls().isDatabasePersistent,
});
