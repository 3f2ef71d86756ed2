import type { Database } from 'sql.js';

import type { SqlDatabase, SqlValue } from '../../src/platform/database/SqlDatabase';
import { runInTransaction } from './runInTransaction';

/** Adapts sql.js, which is SQLite compiled to WebAssembly. */
export function createSqlJsDatabase(database: Database): SqlDatabase {
  function execSync(sql: string): void {
    database.exec(sql);
  }

  function getAllSync<Row>(sql: string, parameters: SqlValue[]): Row[] {
    const statement = database.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    execSync,
    getAllSync,
    runSync: (sql, parameters) => database.run(sql, parameters),
    withTransactionSync: (task) => runInTransaction(execSync, task),
  };
}
