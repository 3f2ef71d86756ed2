import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Call it at the top level of a test file. The directory is deleted after the file's tests. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'hiking-stress-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}
