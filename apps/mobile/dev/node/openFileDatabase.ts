import { DatabaseSync } from 'node:sqlite';

import type { SqlDatabase, SqlValue } from '../../src/platform/database/SqlDatabase';
import { runInTransaction } from '../fakes/runInTransaction';

export interface FileDatabase extends SqlDatabase {
  close(): void;
}

/** Like expo-sqlite, it starts with foreign keys off and prepares each statement on every call. */
export function openFileDatabase(path: string): FileDatabase {
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  return {
    execSync: (sql) => database.exec(sql),
    runSync: (sql, parameters) => database.prepare(sql).run(...parameters),
    getAllSync: <Row>(sql: string, parameters: SqlValue[]) =>
      database.prepare(sql).all(...parameters) as Row[],
    withTransactionSync: (task) => runInTransaction((sql) => database.exec(sql), task),
    close: () => database.close(),
  };
}
