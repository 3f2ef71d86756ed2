/** `tableName` and `columnNames` must be constants: they are not escaped. */
export function createInsertSql(
  tableName: string,
  columnNames: readonly string[],
  rowCount: number = 1,
): string {
  const row = `(${columnNames.map(() => '?').join()})`;
  const rows = Array<string>(rowCount).fill(row);
  return `INSERT INTO ${tableName} (${columnNames.join()}) VALUES ${rows.join()}`;
}
