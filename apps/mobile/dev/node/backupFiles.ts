import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type { FileBackedApp } from './launchFileBackedApp';

/** Makes the file picker return a copy of `filePath`, as it does on a phone. */
export function selectFile({ platform }: FileBackedApp, filePath: string): void {
  const name = path.basename(filePath);
  const uri = `${platform.fileSystem.cacheDirectoryUri}/${encodeURIComponent(name)}`;
  fs.copyFileSync(filePath, fileURLToPath(uri));
  platform.filePicker.nextFile = { uri, name };
}

/** Runs "Back up everything", and returns the path of the shared file. */
export async function createBackupFile({ platform, services }: FileBackedApp): Promise<string> {
  await services.backup.shareBackup();
  const sharedFile = platform.sharing.sharedFiles.pop();
  if (!sharedFile) throw new Error(`no file was shared: ${JSON.stringify(services.backup.state)}`);
  return fileURLToPath(sharedFile.uri);
}

/** Runs "Restore from a backup". The outcome is in `services.restore.state`. */
export async function restoreBackupFile(app: FileBackedApp, filePath: string): Promise<void> {
  const { restore } = app.services;
  selectFile(app, filePath);
  await restore.validatePickedFile();
  restore.confirmRestore({ replacedDates: new Set(), restoresSettings: true });
}
