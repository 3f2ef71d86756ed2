/** `tableName` and `columnNames` must be constants: they are not escaped. */
export function createInsertSql(tableName: string, columnNames: readonly string[]): string {
  const placeholders = columnNames.map(() => '?');
  return `INSERT INTO ${tableName} (${columnNames.join()}) VALUES (${placeholders.join()})`;
}
