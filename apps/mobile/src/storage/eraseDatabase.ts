import type { SqlDatabase } from '../platform/database/SqlDatabase';
import { listTableNames } from './listTableNames';

export function deleteAllRows(database: SqlDatabase): void {
  database.withTransactionSync(() => {
    database.execSync('PRAGMA defer_foreign_keys = ON');
    for (const tableName of listTableNames(database)) {
      database.execSync(`DELETE FROM "${tableName}"`);
    }
  });
}

/** Removes the remains of deleted rows from the database file and its write-ahead log. */
export function purgeDeletedRows(database: SqlDatabase): void {
  database.execSync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
