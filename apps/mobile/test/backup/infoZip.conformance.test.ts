import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '../stress/createTemporaryDirectory';
import { startTestPhone, type TestPhone } from '../TestPhone';
import { createBackup, readUserData, restoreBackup, startPhoneWithData } from './backupActions';

const directory = createTemporaryDirectory();

let oldPhone: TestPhone;

function runCommand(command: string, ...commandArguments: string[]) {
  return execFileSync(command, commandArguments, { cwd: directory });
}

beforeAll(async () => {
  oldPhone = await startPhoneWithData();
  fs.writeFileSync(path.join(directory, 'backup.zip'), await createBackup(oldPhone));
});

it('writes a backup that passes the integrity test of unzip', () => {
  expect(runCommand('unzip', '-t', 'backup.zip').toString()).toContain('No errors detected');
});

it('restores a backup that was extracted to a directory and zipped again', async () => {
  const newPhone = await startTestPhone();
  runCommand('unzip', 'backup.zip', '-d', 'My hikes');
  const archive = runCommand('zip', '--quiet', '--recurse-paths', '-', 'My hikes');

  await restoreBackup(newPhone, archive);

  expect(readUserData(newPhone)).toEqual(readUserData(oldPhone));
});
