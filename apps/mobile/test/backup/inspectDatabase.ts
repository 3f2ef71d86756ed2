import { createHash } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { AppServices } from '../../src/AppServices';
import type { SqlDatabase, SqlValue } from '../../src/platform/database/SqlDatabase';
import { listTableNames } from '../../src/storage/listTableNames';

function hashTable(database: SqlDatabase, tableName: string) {
  const hash = createHash('sha256');
  const [firstColumn] = database.getAllSync<{ name: string }>(
    `PRAGMA table_info(${tableName})`,
    [],
  );
  const keySql = `SELECT DISTINCT ${firstColumn!.name} AS key FROM ${tableName} ORDER BY 1`;
  const rowSql = `SELECT * FROM ${tableName} WHERE ${firstColumn!.name} = ? ORDER BY 1, 2`;
  let rowCount = 0;
  // One query per key keeps one footprint's points in memory at a time.
  for (const { key } of database.getAllSync<{ key: SqlValue }>(keySql, [])) {
    const rows = database.getAllSync(rowSql, [key]);
    hash.update(JSON.stringify(rows));
    rowCount += rows.length;
  }
  return { rowCount, sha256: hash.digest('hex') };
}

/** Hashes every field of every row, by table. */
export function hashTables(database: SqlDatabase) {
  return Object.fromEntries(
    listTableNames(database).map((tableName) => [tableName, hashTable(database, tableName)]),
  );
}

export async function waitForStagingCleanup({ services }: { services: AppServices }) {
  while (services.storage.restoreStaging.hasTables()) await setTimeout(5);
}

export function listIntegrityErrors(database: SqlDatabase) {
  return [
    ...database.getAllSync(
      "SELECT * FROM pragma_integrity_check WHERE integrity_check != 'ok'",
      [],
    ),
    ...database.getAllSync('PRAGMA foreign_key_check', []),
  ];
}
