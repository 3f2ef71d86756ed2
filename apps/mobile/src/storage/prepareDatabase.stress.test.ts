import fs from 'node:fs';
import path from 'node:path';

import { openFileDatabase } from '../../dev/node/openFileDatabase';
import { createTemporaryDirectory } from '../../test/stress/createTemporaryDirectory';
import { UNREADABLE_DATABASE_FILES } from '../../test/unreadableDatabaseFiles';
import { prepareDatabase } from './prepareDatabase';

const directory = createTemporaryDirectory();

it.each(UNREADABLE_DATABASE_FILES)(
  'leaves a database file $description unchanged',
  async ({ createBytes, description }) => {
    const filePath = path.join(directory, `${description}.db`);
    const originalBytes = await createBytes();
    fs.writeFileSync(filePath, originalBytes);
    const database = openFileDatabase(filePath);

    expect(() => prepareDatabase(database)).toThrow();
    database.close();

    expect(fs.readFileSync(filePath).equals(originalBytes)).toBe(true);
  },
);
