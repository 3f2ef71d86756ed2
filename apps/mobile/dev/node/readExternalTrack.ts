import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createByteSource, readGpx } from '@hiking/gpx';
import { getExternalDataDirectory } from '@hiking/simulator/node';

import type { RouteSegments } from '../../src/storage/Route';

function getTracksDirectory(): string {
  return path.join(getExternalDataDirectory(), 'tracks');
}

/** Returns the file names of the third-party GPX recordings of real hikes. */
export function listExternalTracks(): string[] {
  return readdirSync(getTracksDirectory()).filter((fileName) => fileName.endsWith('.gpx'));
}

export function readExternalTrack(fileName: string): RouteSegments {
  const bytes = readFileSync(path.join(getTracksDirectory(), fileName));
  const { tracks } = readGpx(createByteSource(bytes));
  return tracks.flatMap((track) => track.segments);
}
