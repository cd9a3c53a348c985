export const getSchemaVersion = async connection => {
  const [{user_version: version}] = await connection.selectRows(
    'PRAGMA user_version',
    [],
  );
  return version;
};

/**
 * Migration n takes `PRAGMA user_version` from n to n + 1 in one transaction. Each step is SQL, or a function
 * that reads the database as it was before the migration and resolves to `[sql, parameters]` statements.
 */
export const applyMigrations = async (connection, migrations) => {
  const storedVersion = await getSchemaVersion(connection);
  for (let version = storedVersion; version < migrations.length; version++) {
    const steps = [
      ...migrations[version],
      `PRAGMA user_version = ${version + 1}`,
    ];
    const statementsByStep = await Promise.all(
      steps.map(step =>
        typeof step === 'string' ? [[step]] : step(connection),
      ),
    );
    await connection.executeBatch(statementsByStep.flat());
  }
};
