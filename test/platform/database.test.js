import './support/nativeModules';
import {NativeModules} from 'react-native';
import {database as adapter} from '../../src/platform/database';
import {createFakePlatformServices} from '../fakes/platformServices';
import {listDatabaseFiles} from './support/nativeStorage';

NativeModules.ReactNativeFs.readDir.mockImplementation(listDatabaseFiles);

const getDatabaseName = () => expect.getState().currentTestName;

describe.each([
  ['adapter', adapter],
  ['stand-in', createFakePlatformServices().database],
])('the %s', (_name, database) => {
  let connection;
  const selectNotes = () => connection.selectRows('SELECT * FROM notes', []);

  beforeEach(async () => {
    connection = await database.openConnection(getDatabaseName());
    await connection.executeBatch([
      ['CREATE TABLE notes (id INTEGER PRIMARY KEY, text TEXT)'],
    ]);
  });

  test('binds millisecond timestamps, text and null', async () => {
    await connection.executeBatch([
      ['INSERT INTO notes VALUES (?, ?)', [1, null]],
      ['INSERT INTO notes VALUES (?, ?)', [1907654400000, 'Siân’s saw']],
    ]);

    expect(await selectNotes()).toEqual([
      {id: 1, text: null},
      {id: 1907654400000, text: 'Siân’s saw'},
    ]);
  });

  test('runs a statement whose parameters are undefined', async () => {
    await connection.executeBatch([
      ["INSERT INTO notes VALUES (1, 'Saw')", undefined],
    ]);

    expect(await selectNotes()).toEqual([{id: 1, text: 'Saw'}]);
  });

  test('lists a database by its name', async () => {
    expect(await database.listDatabaseNames()).toContain(getDatabaseName());
  });

  test('does not list a deleted database', async () => {
    await database.deleteDatabase(getDatabaseName());

    expect(await database.listDatabaseNames()).not.toContain(getDatabaseName());
  });

  test('rolls back a batch in which one statement fails', async () => {
    const insertion = ['INSERT INTO notes VALUES (?, ?)', [1, 'Saw']];

    await expect(
      connection.executeBatch([insertion, insertion]),
    ).rejects.toThrow('UNIQUE');

    expect(await selectNotes()).toEqual([]);
  });
});

test('the adapter opens each database once', async () => {
  const openDatabase = jest.spyOn(global.__OPSQLiteProxy, 'open');

  await adapter.openConnection('device');
  await adapter.openConnection('device');

  expect(openDatabase).toHaveBeenCalledTimes(1);
});
