import type { SqlDatabase } from '../platform/database/SqlDatabase';

export function listTableNames(database: SqlDatabase): string[] {
  const sql = "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'";
  return database.getAllSync<{ name: string }>(sql, []).map((row) => row.name);
}
