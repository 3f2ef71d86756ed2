/** Behaves like expo-sqlite's `withTransactionSync`. */
export function runInTransaction(executeSql: (sql: string) => void, task: () => void): void {
  executeSql('BEGIN');
  try {
    task();
    executeSql('COMMIT');
  } catch (error) {
    try {
      executeSql('ROLLBACK');
    } catch {
      // After some errors, such as a full disk, SQLite has already rolled back.
    }
    throw error;
  }
}
