import {open} from '@op-engineering/op-sqlite';
import {createDirectory} from './files';

export const database = {
  async openConnection(name) {
    const connection = open({
      name: `${name}.sqlite`,
      location: await createDirectory('databases'),
    });
    return {
      selectRows: async (sql, parameters) =>
        (await connection.execute(sql, parameters)).rows,
      /** Runs `[sql, parameters?]` statements in one transaction. */
      executeBatch: async statements => {
        await connection.executeBatch(statements);
      },
    };
  },
};
