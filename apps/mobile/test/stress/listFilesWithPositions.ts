import fs from 'node:fs';
import path from 'node:path';

import type { Position } from '@hiking/tracker';

/** The precision of a GPX export. */
const DECIMAL_COUNT = 7;

export function readAllFiles(directory: string) {
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name, parentPath }) => ({ name, bytes: fs.readFileSync(path.join(parentPath, name)) }));
}

/** Matches decimal text, SQLite's big-endian floats, and the little-endian floats of a blob. */
function createCoordinateMatcher(bytes: Buffer) {
  const decimalTexts = bytes.toString('latin1').match(/\d+\.\d+/g) ?? [];
  const decimals = new Set(decimalTexts.map((text) => Number(text).toFixed(DECIMAL_COUNT)));
  return (degrees: number) => {
    const floatBytes = Buffer.from(Float64Array.of(degrees).buffer);
    return (
      decimals.has(Math.abs(degrees).toFixed(DECIMAL_COUNT)) ||
      bytes.includes(floatBytes) ||
      bytes.includes(floatBytes.reverse())
    );
  };
}

/** Returns the names of the files whose raw bytes hold any of `positions`. */
export function listFilesWithPositions(directory: string, positions: readonly Position[]) {
  return readAllFiles(directory)
    .filter(({ bytes }) => {
      const hasCoordinate = createCoordinateMatcher(bytes);
      return positions.some(({ lat, lon }) => hasCoordinate(lat) && hasCoordinate(lon));
    })
    .map(({ name }) => name)
    .sort();
}
