import { buf as updateCrc32 } from 'crc-32';
import { Deflate, type DeflateOptions } from 'fflate';

import type { FileWriteHandle } from '../../../platform/files/FileSystem';
import type { InterruptibleTask } from '../../../scheduling/runInTimeSlices';
import { assertWithinLimit } from './archiveLimits';
import { DIRECTORY_HEADER, END_RECORD, LOCAL_HEADER, type ZipEntry } from './zipFormat';

const CHUNK_SIZE_BYTES = 16 * 1024;
const DEFLATE_METHOD = 8;
/** Version 2.0 of the zip format introduced Deflate. */
const ZIP_VERSION = 20;
/** The fastest level. `mem` selects a hash table of 128 KB per entry, instead of 2 MB. */
const DEFLATE_OPTIONS: DeflateOptions = { level: 1, mem: 4 };

/**
 * Streams a zip archive to `output`, and retains only a `ZipEntry` per entry. fflate's `Zip` retains
 * about ten times as much: 10 MB for ten years of footprints.
 */
export class ZipWriter {
  private readonly entries: ZipEntry[] = [];
  private archiveSizeBytes = 0;
  private contentSizeBytes = 0;

  constructor(
    private readonly output: Pick<FileWriteHandle, 'writeBytes'>,
    private readonly modifiedAt: number,
  ) {}

  /** `name` must be ASCII. */
  *writeEntry(name: string, text: string): InterruptibleTask {
    const bytes = new TextEncoder().encode(text);
    this.contentSizeBytes += bytes.length;
    assertWithinLimit('tooManyEntries', this.entries.length + 1);
    assertWithinLimit('entryTooLarge', bytes.length, name);
    assertWithinLimit('contentTooLarge', this.contentSizeBytes);

    const { chunks, crc32 } = yield* compressBytes(bytes);
    const entry: ZipEntry = {
      name,
      compressionMethod: DEFLATE_METHOD,
      crc32,
      compressedSizeBytes: chunks.reduce((sizeBytes, chunk) => sizeBytes + chunk.length, 0),
      sizeBytes: bytes.length,
      localHeaderOffset: this.archiveSizeBytes,
    };
    this.entries.push(entry);
    this.writeHeader(LOCAL_HEADER, entry);
    for (const chunk of chunks) this.writeBytes(chunk);
  }

  /** Completes the archive. */
  *writeCentralDirectory(): InterruptibleTask {
    const directoryOffset = this.archiveSizeBytes;
    for (const entry of this.entries) {
      this.writeHeader(DIRECTORY_HEADER, entry);
      yield;
    }
    const endRecord = END_RECORD.encodeRecord({
      diskEntryCount: this.entries.length,
      entryCount: this.entries.length,
      directorySizeBytes: this.archiveSizeBytes - directoryOffset,
      directoryOffset,
    });
    this.writeBytes(endRecord);
  }

  private writeHeader(
    layout: typeof LOCAL_HEADER | typeof DIRECTORY_HEADER,
    entry: ZipEntry,
  ): void {
    const nameBytes = new TextEncoder().encode(entry.name);
    const values = {
      ...entry,
      ...convertToDosTime(new Date(this.modifiedAt)),
      writerVersion: ZIP_VERSION,
      requiredVersion: ZIP_VERSION,
      nameSizeBytes: nameBytes.length,
    };
    this.writeBytes(layout.encodeRecord(values));
    this.writeBytes(nameBytes);
  }

  private writeBytes(bytes: Uint8Array): void {
    this.archiveSizeBytes += bytes.length;
    assertWithinLimit('archiveTooLarge', this.archiveSizeBytes);
    this.output.writeBytes(bytes);
  }
}

/** `crc32` is the checksum of the uncompressed bytes. */
function* compressBytes(
  bytes: Uint8Array,
): InterruptibleTask<{ chunks: Uint8Array[]; crc32: number }> {
  const chunks: Uint8Array[] = [];
  const encoder = new Deflate(DEFLATE_OPTIONS, (chunk) => chunks.push(chunk));
  let crc32 = 0;
  let offset = 0;
  do {
    yield;
    const input = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
    offset += input.length;
    crc32 = updateCrc32(input, crc32) >>> 0;
    encoder.push(input, offset === bytes.length);
  } while (offset < bytes.length);
  return { chunks, crc32 };
}

/** Local time in bit fields, with a resolution of 2 s. */
function convertToDosTime(date: Date): { dosTime: number; dosDate: number } {
  return {
    dosTime: (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1),
    dosDate: ((date.getFullYear() - 1980) << 9) | ((date.getMonth() + 1) << 5) | date.getDate(),
  };
}
