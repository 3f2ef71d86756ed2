import type { Database, Statement } from 'sql.js';

import type { SqlDatabase, SqlValue } from '../../src/platform/database/SqlDatabase';
import { runInTransaction } from './runInTransaction';

/** Adapts sql.js, which is SQLite compiled to WebAssembly. */
export function createSqlJsDatabase(database: Database): SqlDatabase {
  const statementsBySql = new Map<string, Statement>();

  function execSync(sql: string): void {
    database.exec(sql);
  }

  function getAllSync<Row>(sql: string, parameters: SqlValue[]): Row[] {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    try {
      statement.bind(parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.reset();
    }
  }

  return {
    execSync,
    getAllSync,
    runSync: getAllSync,
    withTransactionSync: (task) => runInTransaction(execSync, task),
  };
}
