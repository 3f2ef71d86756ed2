import type { ByteSource } from '@hiking/gpx';

import { ArchiveError } from '../ArchiveError';

/** A range of an archive, with access to its little-endian fields. */
export interface ZipRecord {
  bytes: Uint8Array;
  getUint16(fieldOffset: number): number;
  getUint32(fieldOffset: number): number;
}

export function readRecord(source: ByteSource, offset: number, sizeBytes: number): ZipRecord {
  if (offset + sizeBytes > source.sizeBytes) {
    throw new ArchiveError(
      'damaged',
      `offset + sizeBytes must be at most ${source.sizeBytes}, got ${offset + sizeBytes}`,
    );
  }
  const bytes = source.readBytes(offset, sizeBytes);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    bytes,
    getUint16: (fieldOffset) => view.getUint16(fieldOffset, true),
    getUint32: (fieldOffset) => view.getUint32(fieldOffset, true),
  };
}
