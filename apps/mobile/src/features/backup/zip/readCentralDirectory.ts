import type { ByteSource } from '@hiking/gpx';

import type { InterruptibleTask } from '../../../scheduling/runInTimeSlices';
import { ArchiveError } from '../ArchiveError';
import { assertWithinLimit } from './archiveLimits';
import { readRecord, type ZipRecord } from './ZipRecord';

// Signatures, sizes and field offsets are from section 4.3 of PKWARE's APPNOTE.TXT.
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_HEADER_SIZE_BYTES = 46;
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_SIZE_BYTES = 22;
const MAX_COMMENT_SIZE_BYTES = 0xffff;
const ENCRYPTION_FLAG = 1;
/** Replaces a size or an offset that is stored in a ZIP64 field. */
const ZIP64_MARKER = 0xffffffff;

export interface ZipEntry {
  name: string;
  compressionMethod: number;
  crc32: number;
  compressedSizeBytes: number;
  sizeBytes: number;
  localHeaderOffset: number;
}

/** Lists the entries of a zip archive, and checks their declared sizes against the limits. */
export function* readCentralDirectory(source: ByteSource): InterruptibleTask<ZipEntry[]> {
  assertWithinLimit('archiveTooLarge', source.sizeBytes);
  const endRecord = findEndRecord(source);
  const entryCount = endRecord.getUint16(10);
  let offset = endRecord.getUint32(16);
  assertWithinLimit('tooManyEntries', entryCount);
  assertNotZip64([offset]);

  const entries: ZipEntry[] = [];
  let contentSizeBytes = 0;
  while (entries.length < entryCount) {
    const { entry, nextOffset } = readDirectoryHeader(source, offset);
    assertNotZip64([entry.sizeBytes, entry.compressedSizeBytes, entry.localHeaderOffset]);
    contentSizeBytes += entry.sizeBytes;
    assertWithinLimit('contentTooLarge', contentSizeBytes);
    entries.push(entry);
    offset = nextOffset;
    yield;
  }
  return entries;
}

/** The end of central directory record is followed only by a comment of unknown size. */
function findEndRecord(source: ByteSource): ZipRecord {
  const { sizeBytes } = source;
  if (sizeBytes === 0) throw new ArchiveError('empty', 'sizeBytes must be positive, got 0');
  const tailSizeBytes = Math.min(sizeBytes, END_RECORD_SIZE_BYTES + MAX_COMMENT_SIZE_BYTES);
  const tailOffset = sizeBytes - tailSizeBytes;
  const tail = readRecord(source, tailOffset, tailSizeBytes);
  for (let offset = tailSizeBytes - END_RECORD_SIZE_BYTES; offset >= 0; offset--) {
    if (tail.getUint32(offset) === END_RECORD_SIGNATURE) {
      return readRecord(source, tailOffset + offset, END_RECORD_SIZE_BYTES);
    }
  }
  const isZip = sizeBytes >= 4 && readRecord(source, 0, 4).getUint32(0) === LOCAL_HEADER_SIGNATURE;
  throw new ArchiveError(isZip ? 'truncated' : 'notZip', 'no end of central directory record');
}

function readDirectoryHeader(
  source: ByteSource,
  offset: number,
): { entry: ZipEntry; nextOffset: number } {
  const header = readRecord(source, offset, DIRECTORY_HEADER_SIZE_BYTES);
  if (header.getUint32(0) !== DIRECTORY_HEADER_SIGNATURE) {
    throw new ArchiveError('damaged', `no central directory header at offset ${offset}`);
  }
  if (header.getUint16(8) & ENCRYPTION_FLAG) {
    throw new ArchiveError('encrypted', `encryption flag is set at offset ${offset}`);
  }
  const nameOffset = offset + DIRECTORY_HEADER_SIZE_BYTES;
  const nameBytes = readRecord(source, nameOffset, header.getUint16(28)).bytes;
  const extraFieldSizeBytes = header.getUint16(30);
  const commentSizeBytes = header.getUint16(32);
  return {
    entry: {
      // Windows PowerShell writes backslashes.
      name: new TextDecoder().decode(nameBytes).replaceAll('\\', '/'),
      compressionMethod: header.getUint16(10),
      crc32: header.getUint32(16),
      compressedSizeBytes: header.getUint32(20),
      sizeBytes: header.getUint32(24),
      localHeaderOffset: header.getUint32(42),
    },
    nextOffset: nameOffset + nameBytes.length + extraFieldSizeBytes + commentSizeBytes,
  };
}

/** No archive within the limits needs ZIP64. */
function assertNotZip64(fieldValues: readonly number[]): void {
  if (fieldValues.includes(ZIP64_MARKER)) {
    throw new ArchiveError('unsupportedZip', 'ZIP64 fields are not supported');
  }
}
