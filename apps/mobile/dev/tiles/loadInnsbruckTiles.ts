import { getExternalDataDirectory } from '@hiking/simulator/node';
import fs from 'node:fs';
import path from 'node:path';

import type { GeoBounds } from '../../src/platform/maps/GeoBounds';

/** Just inside the 12 × 12 vector tiles of zoom 14 that the data set holds. */
export const INNSBRUCK_BOUNDS: GeoBounds = {
  west: 11.251,
  south: 47.22,
  east: 11.513,
  north: 47.398,
};

const FILE_PATTERNS = ['vector/*/*/*.pbf', 'terrarium/*/*/*.webp', 'glyphs/*/*.pbf'];

/** Reads real tiles of 20 × 20 km around Innsbruck, keyed by their path on a `TileServer`. */
export function loadInnsbruckTiles(): Map<string, Uint8Array> {
  const directory = path.join(getExternalDataDirectory(), 'map');
  return new Map(
    fs
      .globSync(FILE_PATTERNS, { cwd: directory })
      .map((file) => [encodeURI(`/${file}`), fs.readFileSync(path.join(directory, file))]),
  );
}
