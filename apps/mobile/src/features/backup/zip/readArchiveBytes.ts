import type { ByteSource } from '@hiking/gpx';

import { ArchiveError } from '../ArchiveError';

/** Reads a range that the archive itself declares, and that may therefore lie beyond its end. */
export function readArchiveBytes(
  source: ByteSource,
  offset: number,
  sizeBytes: number,
): Uint8Array {
  if (offset + sizeBytes > source.sizeBytes) {
    throw new ArchiveError(
      'damaged',
      `offset + sizeBytes must be at most ${source.sizeBytes}, got ${offset + sizeBytes}`,
    );
  }
  return source.readBytes(offset, sizeBytes);
}
