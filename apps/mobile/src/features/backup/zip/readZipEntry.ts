import type { ByteSource } from '@hiking/gpx';
import { buf as updateCrc32 } from 'crc-32';
import { UnzipInflate, UnzipPassThrough } from 'fflate';

import type { InterruptibleTask } from '../../../scheduling/runInTimeSlices';
import { ArchiveError } from '../ArchiveError';
import { assertWithinLimit } from './archiveLimits';
import { readArchiveBytes } from './readArchiveBytes';
import { LOCAL_HEADER, type ZipEntry } from './zipFormat';

/** Deflate expands data at most 1,032 times, so one chunk yields at most 17 MB. */
const CHUNK_SIZE_BYTES = 16 * 1024;

/**
 * Decompresses one entry and verifies its size and CRC-32. fflate's own readers do not fit: both
 * ignore the CRC, `unzipSync` needs the archive in memory, and `Unzip` finds the end of a streamed
 * entry by searching for a signature, which compressed data can contain.
 */
export function* readZipEntry(source: ByteSource, entry: ZipEntry): InterruptibleTask<Uint8Array> {
  assertWithinLimit('entryTooLarge', entry.sizeBytes, entry.name);
  const content = new Uint8Array(entry.sizeBytes);
  let sizeBytes = 0;
  let crc32 = 0;

  const decoder = createDecoder(entry);
  decoder.ondata = (error, chunk): void => {
    if (error) throw new ArchiveError('damaged', error.message, entry.name);
    if (sizeBytes + chunk.length > content.length) {
      throw new ArchiveError('damaged', `content exceeds sizeBytes ${content.length}`, entry.name);
    }
    content.set(chunk, sizeBytes);
    sizeBytes += chunk.length;
    crc32 = updateCrc32(chunk, crc32) >>> 0;
  };

  const startOffset = readDataOffset(source, entry);
  const endOffset = startOffset + entry.compressedSizeBytes;
  for (let offset = startOffset; offset < endOffset; offset += CHUNK_SIZE_BYTES) {
    const bytes = readArchiveBytes(source, offset, Math.min(CHUNK_SIZE_BYTES, endOffset - offset));
    decoder.push(bytes, offset + bytes.length === endOffset);
    yield;
  }

  if (sizeBytes !== entry.sizeBytes || crc32 !== entry.crc32) {
    throw new ArchiveError(
      'damaged',
      `sizeBytes and crc32 must be ${entry.sizeBytes} and ${entry.crc32}, got ${sizeBytes} and ${crc32}`,
      entry.name,
    );
  }
  return content;
}

function createDecoder({ compressionMethod }: ZipEntry): UnzipInflate | UnzipPassThrough {
  if (compressionMethod === UnzipInflate.compression) return new UnzipInflate();
  if (compressionMethod === UnzipPassThrough.compression) return new UnzipPassThrough();
  throw new ArchiveError(
    'unsupportedZip',
    `compressionMethod must be 0 or 8, got ${compressionMethod}`,
  );
}

function readDataOffset(source: ByteSource, { name, localHeaderOffset }: ZipEntry): number {
  const headerBytes = readArchiveBytes(source, localHeaderOffset, LOCAL_HEADER.sizeBytes);
  const header = LOCAL_HEADER.decodeRecord(headerBytes);
  if (!header) {
    throw new ArchiveError('damaged', `no local header at offset ${localHeaderOffset}`, name);
  }
  return localHeaderOffset + headerBytes.length + header.nameSizeBytes + header.extraFieldSizeBytes;
}
