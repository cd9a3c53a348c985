import './support/nativeModules';
import {database as adapter} from '../../src/platform/database';
import {createFakePlatformServices} from '../fakes/platformServices';

describe.each([
  ['adapter', adapter],
  ['stand-in', createFakePlatformServices().database],
])('the %s', (_name, database) => {
  let connection;
  const selectNotes = () => connection.selectRows('SELECT * FROM notes', []);

  beforeEach(async () => {
    connection = await database.openConnection(
      expect.getState().currentTestName,
    );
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

  test('rolls back a batch in which one statement fails', async () => {
    const insertion = ['INSERT INTO notes VALUES (?, ?)', [1, 'Saw']];

    await expect(
      connection.executeBatch([insertion, insertion]),
    ).rejects.toThrow('UNIQUE');

    expect(await selectNotes()).toEqual([]);
  });
});

test('the adapter opens each database once', async () => {
  const firstConnection = await adapter.openConnection('user');

  expect(await adapter.openConnection('user')).toBe(firstConnection);
});
