import fs from 'node:fs';

import { reaction } from 'mobx';

import { createBackupFile, restoreBackupFile } from '../../../dev/node/backupFiles';
import { launchFileBackedApp } from '../../../dev/node/launchFileBackedApp';
import { storeHikingHistory } from '../../../dev/simulation/storeHikingHistory';
import { hashTables, waitForStagingCleanup } from '../../backup/inspectDatabase';
import { measureLiveBytes, readInput, sendMessage } from '../childRuntime';

export interface TransferInput {
  directory: string;
  dayCount: number;
}

export type TransferMessage = Awaited<ReturnType<typeof transferHistory>>;

/** Samples the memory that `operation` adds, on each change of the state that holds its progress. */
async function measurePeakBytes(getState: () => unknown, operation: () => Promise<void>) {
  const baselineBytes = measureLiveBytes();
  const samples: number[] = [];
  const stopSampling = reaction(getState, () => samples.push(measureLiveBytes() - baselineBytes));
  await operation();
  stopSampling();
  return Math.max(...samples);
}

/** Backs up `dayCount` days on one phone, and restores them on another. */
async function transferHistory({ directory, dayCount }: TransferInput) {
  const oldPhone = await launchFileBackedApp(`${directory}/old`);
  const newPhone = await launchFileBackedApp(`${directory}/new`);
  storeHikingHistory(oldPhone.services, dayCount);

  let archivePath = '';
  const backupPeakBytes = await measurePeakBytes(
    () => oldPhone.services.backup.state,
    async () => {
      archivePath = await createBackupFile(oldPhone);
    },
  );
  const restorePeakBytes = await measurePeakBytes(
    () => newPhone.services.restore.state,
    () => restoreBackupFile(newPhone, archivePath),
  );
  await waitForStagingCleanup(newPhone);

  return {
    archiveSizeBytes: fs.statSync(archivePath).size,
    backupPeakBytes,
    restorePeakBytes,
    originalTables: hashTables(oldPhone.database),
    restoredTables: hashTables(newPhone.database),
  };
}

void transferHistory(readInput()).then(sendMessage);
