import initializeSqlJs from 'sql.js';

import { createSqlJsDatabase } from '../dev/fakes/createSqlJsDatabase';
import { MIGRATIONS } from '../src/storage/migrations';
import { prepareDatabase } from '../src/storage/prepareDatabase';

const PAGE_SIZE_BYTES = 4096;

async function createDatabaseFile(migrations = MIGRATIONS) {
  const { Database } = await initializeSqlJs();
  const database = new Database();
  prepareDatabase(createSqlJsDatabase(database), migrations);
  return database.export();
}

export const UNREADABLE_DATABASE_FILES = [
  {
    description: 'from a newer version',
    expectedFailure: 'newerVersion',
    createBytes: () => createDatabaseFile([...MIGRATIONS, 'CREATE TABLE notes (text TEXT)']),
  },
  {
    description: 'with an overwritten header',
    expectedFailure: 'corrupt',
    createBytes: async () => (await createDatabaseFile()).fill(7, 0, 100),
  },
  {
    description: 'with an overwritten table page',
    expectedFailure: 'corrupt',
    createBytes: async () =>
      (await createDatabaseFile()).fill(7, PAGE_SIZE_BYTES, 2 * PAGE_SIZE_BYTES),
  },
  {
    description: 'that is truncated',
    expectedFailure: 'corrupt',
    createBytes: async () => (await createDatabaseFile()).slice(0, -PAGE_SIZE_BYTES),
  },
];
