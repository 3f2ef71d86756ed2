import path from 'node:path';

import { countGpxPoints, type GpxContent, readGpx } from '@hiking/gpx';

import { openFileForReading } from '../node/createNodeFileSystem';

const USAGE = 'Usage: npm run --silent inspect-gpx -- FILE...';

function readGpxFile(file: string): GpxContent {
  // npm runs scripts in the repository root, and sets INIT_CWD to the caller's directory.
  const handle = openFileForReading(path.resolve(process.env.INIT_CWD ?? '', file));
  try {
    return readGpx(handle);
  } finally {
    handle.close();
  }
}

/** Prints one JSON line per readable file, and returns the exit status. */
function inspectFiles(files: string[]): number {
  if (files.length === 0 || files.includes('--help')) {
    console.error(USAGE);
    return files.length === 0 ? 1 : 0;
  }
  let exitStatus = 0;
  for (const file of files) {
    try {
      const content = readGpxFile(file);
      const names = [...content.tracks, ...content.routes].map(({ name }) => name);
      console.log(JSON.stringify({ file, ...countGpxPoints(content), names }));
    } catch (error) {
      console.error(`${file}: ${error instanceof Error ? error.message : String(error)}`);
      exitStatus = 1;
    }
  }
  return exitStatus;
}

process.exitCode = inspectFiles(process.argv.slice(2));
