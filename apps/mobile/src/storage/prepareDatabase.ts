import type { SqlDatabase } from '../platform/database/SqlDatabase';
import { listTableNames } from './listTableNames';
import { MIGRATIONS } from './migrations';
import { NewerDatabaseError } from './StorageFailure';

function readVersion(database: SqlDatabase): number {
  const [row] = database.getAllSync<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

/** Reads the schema and the root of every table, at a cost independent of the database's size. */
function checkTablesReadable(database: SqlDatabase): void {
  for (const tableName of listTableNames(database)) {
    database.getAllSync(`SELECT 1 FROM "${tableName}" NOT INDEXED LIMIT 1`, []);
  }
}

/** Reads every page, so it runs only before a migration. */
function checkIntegrity(database: SqlDatabase): void {
  const [row] = database.getAllSync<{ quick_check: string }>('PRAGMA quick_check(1)', []);
  if (row?.quick_check !== 'ok') {
    throw new Error(`database disk image is malformed: ${row?.quick_check}`);
  }
}

/**
 * Configures the connection and applies the missing migrations in one transaction. A corrupt or
 * newer database causes an error before the first write.
 */
export function prepareDatabase(
  database: SqlDatabase,
  migrations: readonly string[] = MIGRATIONS,
): void {
  const version = readVersion(database);
  if (version > migrations.length) throw new NewerDatabaseError(version, migrations.length);
  const missingMigrations = migrations.slice(version);
  checkTablesReadable(database);
  if (missingMigrations.length > 0) checkIntegrity(database);

  // With WAL, synchronous = NORMAL loses no commit when the process is killed.
  database.execSync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = NORMAL;
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
  `);

  if (missingMigrations.length === 0) return;
  database.withTransactionSync(() => {
    for (const migration of missingMigrations) database.execSync(migration);
    database.execSync(`PRAGMA user_version = ${migrations.length}`);
  });
}
