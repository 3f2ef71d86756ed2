import path from 'node:path';

import omit from 'lodash/omit';

import { ChildProgram } from './ChildProgram';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import type { TransferInput, TransferMessage } from './processes/transferHistory';

/** These tables hold values that belong to one phone. */
const LOCAL_TABLES = ['settings', 'trackerState'];

/** A zip archive ends with a directory, which lists two entries per day. */
const MAX_DIRECTORY_BYTES_PER_DAY = 600;

const rootDirectory = createTemporaryDirectory();
const program = new ChildProgram<TransferInput, TransferMessage>('transferHistory', rootDirectory);

let oneYear: TransferMessage;
let tenYears: TransferMessage;

async function transferHistory(dayCount: number) {
  const directory = path.join(rootDirectory, String(dayCount));
  const { messages } = await program.runProcess({ directory, dayCount });
  return messages[0]!;
}

beforeAll(async () => {
  oneYear = await transferHistory(365);
  tenYears = await transferHistory(3650);
}, 900_000);

it('restores ten years field for field', () => {
  const { originalTables, restoredTables } = tenYears;

  expect(originalTables.trackPoints!.rowCount).toBeGreaterThan(700_000);
  expect(omit(restoredTables, LOCAL_TABLES)).toEqual(omit(originalTables, LOCAL_TABLES));
});

it.each(['backupPeakBytes', 'restorePeakBytes'] as const)(
  'adds only directory entries to %s for nine more years',
  (name) => {
    const addedBytesPerDay = (tenYears[name] - oneYear[name]) / (9 * 365);

    expect(oneYear[name]).toBeGreaterThan(0);
    expect(addedBytesPerDay).toBeLessThan(MAX_DIRECTORY_BYTES_PER_DAY);
  },
);
