export type SqlValue = string | number | null | Uint8Array;

/** The subset of expo-sqlite's database that the app uses. */
export interface SqlDatabase {
  execSync(sql: string): void;
  runSync(sql: string, parameters: SqlValue[]): void;
  getAllSync<Row>(sql: string, parameters: SqlValue[]): Row[];
  /** Rolls back and rethrows when `task` throws. Transactions do not nest. */
  withTransactionSync(task: () => void): void;
}

/** The database file in `FileSystem.dataDirectoryUri`. */
export const DATABASE_FILE_NAME = 'hikes.db';
