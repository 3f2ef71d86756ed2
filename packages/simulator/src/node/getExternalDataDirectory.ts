import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns the absolute path of the third-party recordings, GPX files and map tiles. */
export function getExternalDataDirectory(): string {
  const directory = process.env.EXTERNAL_DATA_DIRECTORY;
  if (!directory) {
    throw new Error(
      'EXTERNAL_DATA_DIRECTORY is not set. Set it to the directory of the third-party data sets that docs/development.md lists.',
    );
  }
  if (!existsSync(directory)) {
    throw new Error(`EXTERNAL_DATA_DIRECTORY is ${directory}, which does not exist.`);
  }
  return path.resolve(directory);
}
