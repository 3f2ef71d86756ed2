import type { ByteSource } from '@hiking/gpx';

import type { InterruptibleTask } from '../../../scheduling/runInTimeSlices';
import { ArchiveError } from '../ArchiveError';
import { assertWithinLimit } from './archiveLimits';
import { readArchiveBytes } from './readArchiveBytes';
import { DIRECTORY_HEADER, END_RECORD, LOCAL_HEADER, type ZipEntry } from './zipFormat';

const MAX_COMMENT_SIZE_BYTES = 0xffff;
const ENCRYPTION_FLAG = 1;
/** Replaces a size or an offset that is stored in a ZIP64 field. */
const ZIP64_MARKER = 0xffffffff;

/** Lists the entries of a zip archive, and checks their declared sizes against the limits. */
export function* readCentralDirectory(source: ByteSource): InterruptibleTask<ZipEntry[]> {
  assertWithinLimit('archiveTooLarge', source.sizeBytes);
  const { entryCount, directoryOffset } = readEndRecord(source);
  assertWithinLimit('tooManyEntries', entryCount);
  assertNotZip64([directoryOffset]);

  const entries: ZipEntry[] = [];
  let contentSizeBytes = 0;
  let offset = directoryOffset;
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

function readEndRecord(source: ByteSource): { entryCount: number; directoryOffset: number } {
  const { sizeBytes } = source;
  if (sizeBytes === 0) throw new ArchiveError('empty', 'sizeBytes must be positive, got 0');
  const tailSizeBytes = Math.min(sizeBytes, END_RECORD.sizeBytes + MAX_COMMENT_SIZE_BYTES);
  const tailBytes = source.readBytes(sizeBytes - tailSizeBytes, tailSizeBytes);
  const endRecord = END_RECORD.findLastRecord(tailBytes);
  if (endRecord) return endRecord;

  const isZip = LOCAL_HEADER.decodeRecord(source.readBytes(0, LOCAL_HEADER.sizeBytes)) !== null;
  throw new ArchiveError(isZip ? 'truncated' : 'notZip', 'no end of central directory record');
}

function readDirectoryHeader(
  source: ByteSource,
  offset: number,
): { entry: ZipEntry; nextOffset: number } {
  const headerBytes = readArchiveBytes(source, offset, DIRECTORY_HEADER.sizeBytes);
  const header = DIRECTORY_HEADER.decodeRecord(headerBytes);
  if (!header) throw new ArchiveError('damaged', `no central directory header at offset ${offset}`);
  if (header.flags & ENCRYPTION_FLAG) {
    throw new ArchiveError('encrypted', `encryption flag is set at offset ${offset}`);
  }
  const nameOffset = offset + headerBytes.length;
  const nameBytes = readArchiveBytes(source, nameOffset, header.nameSizeBytes);
  // Windows PowerShell writes backslashes.
  const name = new TextDecoder().decode(nameBytes).replaceAll('\\', '/');
  const { compressionMethod, crc32, compressedSizeBytes, sizeBytes, localHeaderOffset } = header;
  return {
    entry: { name, compressionMethod, crc32, compressedSizeBytes, sizeBytes, localHeaderOffset },
    nextOffset:
      nameOffset + nameBytes.length + header.extraFieldSizeBytes + header.commentSizeBytes,
  };
}

/** No archive within the limits needs ZIP64. */
function assertNotZip64(fieldValues: readonly number[]): void {
  if (fieldValues.includes(ZIP64_MARKER)) {
    throw new ArchiveError('unsupportedZip', 'ZIP64 fields are not supported');
  }
}
