import { readdirSync } from 'node:fs';
import path from 'node:path';

import { getExternalDataDirectory } from './getExternalDataDirectory';

/** Returns the sorted paths of the third-party recordings whose names start with `namePrefix`. */
export function listExternalRecordings(namePrefix = ''): [string, ...string[]] {
  const directory = path.join(getExternalDataDirectory(), 'recordings');
  const [firstPath, ...otherPaths] = readdirSync(directory)
    .filter((name) => name.startsWith(namePrefix) && /\.jsonl(\.gz)?$/.test(name))
    .sort()
    .map((name) => path.join(directory, name));
  if (!firstPath) throw new Error(`${directory} has no recording named ${namePrefix}*.jsonl.gz`);
  return [firstPath, ...otherPaths];
}
