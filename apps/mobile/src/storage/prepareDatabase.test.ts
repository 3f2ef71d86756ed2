import { openMemoryDatabase } from '../../dev/node/openMemoryDatabase';
import { UNREADABLE_DATABASE_FILES } from '../../test/unreadableDatabaseFiles';
import { listTableNames } from './listTableNames';
import { prepareDatabase } from './prepareDatabase';
import { classifyStorageError } from './StorageFailure';

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first')";

it('applies only the migrations that are missing', async () => {
  const database = await openMemoryDatabase();
  prepareDatabase(database, [CREATE_NOTES]);

  prepareDatabase(database, [CREATE_NOTES, "INSERT INTO notes VALUES ('second')"]);

  expect(database.getAllSync('SELECT text FROM notes', [])).toEqual([
    { text: 'first' },
    { text: 'second' },
  ]);
});

it('rolls back all missing migrations when one fails', async () => {
  const database = await openMemoryDatabase();
  prepareDatabase(database, [CREATE_NOTES]);

  const migrate = () => prepareDatabase(database, [CREATE_NOTES, 'DROP TABLE notes', 'INVALID']);

  expect(migrate).toThrow('syntax error');
  expect(listTableNames(database)).toEqual(['notes']);
});

it.each(UNREADABLE_DATABASE_FILES)(
  'reports a database $description as $expectedFailure',
  async ({ createBytes, expectedFailure }) => {
    const failure = await openMemoryDatabase(await createBytes())
      .then(prepareDatabase)
      .catch(classifyStorageError);

    expect(failure).toBe(expectedFailure);
  },
);
