import initializeSqlJs from 'sql.js';

import type { SqlDatabase } from '../../src/platform/database/SqlDatabase';
import { createSqlJsDatabase } from '../fakes/createSqlJsDatabase';

/** Opens an empty database, or a copy of the database file `fileBytes`. */
export async function openMemoryDatabase(fileBytes?: Uint8Array): Promise<SqlDatabase> {
  const { Database } = await initializeSqlJs();
  return createSqlJsDatabase(new Database(fileBytes));
}
