import fs from 'node:fs';
import path from 'node:path';

import { formatGpx } from '@hiking/gpx';
import { Random } from '@hiking/simulator';

import { createBackupFile } from '../../dev/node/backupFiles';
import { getDatabasePath, launchFileBackedApp } from '../../dev/node/launchFileBackedApp';
import { openFileDatabase } from '../../dev/node/openFileDatabase';
import { storeHikingHistory } from '../../dev/simulation/storeHikingHistory';
import { readUserData } from '../backup/backupActions';
import { hashTables, listIntegrityErrors, waitForStagingCleanup } from '../backup/inspectDatabase';
import { ChildProgram, type ProcessFault } from './ChildProgram';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import type { OperationInput, OperationMessage } from './processes/runOperation';

const PAGE_SIZE_BYTES = 4096;
const FAULT_COUNT = 6;
/** SQLite needs this much for the index of its write-ahead log. */
const MIN_FILE_SIZE_BYTES = 32 * 1024;

const random = new Random(1);
/** How far an operation gets before its fault: one value from each equal part of (0, 1). */
const FAULT_FRACTIONS = Array.from(
  { length: FAULT_COUNT },
  (_, index) => (index + random.drawUniform()) / FAULT_COUNT,
);

type Operation = OperationInput['operation'];
type Fault = ProcessFault & Pick<OperationInput, 'killAtWriteCount' | 'maxPageCount'>;

const rootDirectory = createTemporaryDirectory();
const templateDirectory = path.join(rootDirectory, 'template');
const directory = path.join(rootDirectory, 'phone');
const program = new ChildProgram<OperationInput, OperationMessage>('runOperation', rootDirectory);

// The phone has 10 days. The backup has 60 days, of which 10 conflict.
beforeAll(async () => {
  const phone = await launchFileBackedApp(templateDirectory);
  storeHikingHistory(phone.services, 10);
  phone.database.close();

  const otherPhone = await launchFileBackedApp(path.join(rootDirectory, 'other'));
  storeHikingHistory(otherPhone.services, 60, 2);
  otherPhone.services.settings.updateSettings({ units: 'imperial' });
  const { footprints, waypoints } = readUserData(otherPhone);
  const tracks = footprints.map(({ name, points }) => ({ name, segments: [points] }));
  const cacheDirectory = path.join(templateDirectory, 'cache');
  fs.writeFileSync(path.join(cacheDirectory, 'routes.gpx'), formatGpx({ tracks, waypoints }));
  fs.copyFileSync(await createBackupFile(otherPhone), path.join(cacheDirectory, 'backup.zip'));
  otherPhone.database.close();
});

function resetPhone() {
  fs.rmSync(directory, { recursive: true, force: true });
  fs.cpSync(templateDirectory, directory, { recursive: true });
}

/** The schema version and every row. The next launch removes the staged rows of a restore. */
async function readDatabaseState(operation: Operation) {
  if (operation === 'restore') {
    const app = await launchFileBackedApp(directory);
    await waitForStagingCleanup(app);
    app.database.close();
  }
  const database = openFileDatabase(getDatabasePath(directory));
  const state = {
    integrityErrors: listIntegrityErrors(database),
    version: database.getAllSync('PRAGMA user_version', []),
    tables: hashTables(database),
  };
  database.close();
  return state;
}

async function runOperation(operation: Operation, fault: Fault = {}) {
  const input = { directory, operation, ...fault };
  const { messages, wasKilled } = await program.runProcess(input, fault);
  const state = await readDatabaseState(operation);
  const sizeBytes = fs.statSync(getDatabasePath(directory)).size;
  return { ...messages[0]!, wasKilled, state, sizeBytes };
}

function runWithFault(operation: Operation, fault: Fault) {
  resetPhone();
  return runOperation(operation, fault);
}

/** On a loaded machine, an operation can end before its kill. The run then repeats with less delay. */
async function runUntilInterrupted(operation: Operation, maxKillDelayMs: number) {
  for (let killDelayMs = maxKillDelayMs; ; killDelayMs /= 2) {
    const result = await runWithFault(operation, { killDelayMs });
    if (result.durationMs === undefined) return result;
  }
}

describe.each<Operation>(['migration', 'import', 'restore'])('%s', (operation) => {
  let earlierState: Awaited<ReturnType<typeof readDatabaseState>>;
  let earlierSizeBytes: number;
  let addedBytes: number;
  let completeRun: Awaited<ReturnType<typeof runOperation>>;

  beforeAll(async () => {
    resetPhone();
    earlierState = await readDatabaseState(operation);
    earlierSizeBytes = fs.statSync(getDatabasePath(directory)).size;
    completeRun = await runOperation(operation);
    addedBytes = completeRun.sizeBytes - earlierSizeBytes;
  });

  it('changes the database when nothing interrupts it', () => {
    expect(completeRun).toMatchObject({ failureMessage: null, state: { integrityErrors: [] } });
    expect(completeRun.state).not.toEqual(earlierState);
  });

  it('applies completely or not at all when it is killed at a random time', async () => {
    for (const fraction of FAULT_FRACTIONS) {
      const { state } = await runUntilInterrupted(operation, fraction * completeRun.durationMs);

      expect([earlierState, completeRun.state]).toContainEqual(state);
    }
  });

  it('leaves the earlier data whole when it is killed inside its transaction', async () => {
    for (const fraction of FAULT_FRACTIONS) {
      const killAtWriteCount = Math.ceil(fraction * completeRun.writeCount);

      const { state, wasKilled } = await runWithFault(operation, { killAtWriteCount });

      expect({ state, wasKilled }).toEqual({ state: earlierState, wasKilled: true });
    }
  });

  it('leaves the earlier data whole and names the cause when the disk is full', async () => {
    for (const fraction of FAULT_FRACTIONS) {
      const maxPageCount = Math.floor((earlierSizeBytes + fraction * addedBytes) / PAGE_SIZE_BYTES);

      const { failureMessage, state } = await runWithFault(operation, { maxPageCount });

      expect(failureMessage).toContain('out of storage');
      expect(state).toEqual(earlierState);
    }
  });

  it('leaves the earlier data whole when the kernel fails a write partway', async () => {
    for (const fraction of FAULT_FRACTIONS) {
      const maxFileSizeBytes = Math.max(MIN_FILE_SIZE_BYTES, fraction * addedBytes);

      const { state } = await runWithFault(operation, { maxFileSizeBytes });

      expect(state).toEqual(earlierState);
    }
  });

  it('succeeds when it is repeated after a kill', async () => {
    resetPhone();
    const killAtWriteCount = Math.ceil(completeRun.writeCount / 2);
    await program.runProcess({ directory, operation, killAtWriteCount });
    // The user picks the file again.
    fs.cpSync(`${templateDirectory}/cache`, `${directory}/cache`, { recursive: true });

    const { state } = await runOperation(operation);

    expect(state).toEqual(completeRun.state);
  });
});
