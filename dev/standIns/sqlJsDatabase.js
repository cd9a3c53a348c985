/**
 * The database service on sql.js, for the preview and Jest.
 * `readBytes(name)`, `writeBytes(name, bytes)`, `deleteBytes(name)` and `listNames()` keep each database between launches.
 */
export const createSqlJsDatabase = ({
  sqlJsPromise,
  readBytes,
  writeBytes,
  deleteBytes,
  listNames,
  assertWritable,
  isPersistent = () => true,
}) => ({
  listDatabaseNames: async () => listNames(),

  async deleteDatabase(name) {
    await deleteBytes(name);
  },

  async openConnection(name) {
    const {Database} = await sqlJsPromise;
    const connection = new Database(await readBytes(name));

    const selectRows = async (sql, parameters) => {
      const rows = [];
      connection.each(sql, parameters, row => rows.push(row));
      return rows;
    };

    const executeBatch = async statements => {
      assertWritable();
      connection.run('BEGIN');
      try {
        statements.forEach(([sql, parameters]) =>
          connection.run(sql, parameters),
        );
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
      if (isPersistent()) {
        await writeBytes(name, connection.export());
      }
    };

    return {selectRows, executeBatch};
  },
});
