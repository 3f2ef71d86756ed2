import { type DeflateOptions, Zip, ZipDeflate } from 'fflate';

import type { FileWriteHandle } from '../../../platform/files/FileSystem';
import type { InterruptibleTask } from '../../../scheduling/runInTimeSlices';
import { assertWithinLimit } from './archiveLimits';

const CHUNK_SIZE_BYTES = 16 * 1024;
/** The fastest level. `mem` selects a hash table of 128 KB per entry, in place of 2 MB. */
const DEFLATE_OPTIONS: DeflateOptions = { level: 1, mem: 4 };

/** Streams a zip archive to `output`. Only the entries' directory records stay in memory. */
export class ZipWriter {
  private readonly zip: Zip;
  private entryCount = 0;
  private archiveSizeBytes = 0;
  private contentSizeBytes = 0;

  constructor(
    output: Pick<FileWriteHandle, 'writeBytes'>,
    private readonly modifiedAt: number,
  ) {
    this.zip = new Zip((error, bytes) => {
      if (error) throw error;
      this.archiveSizeBytes += bytes.length;
      assertWithinLimit('archiveTooLarge', this.archiveSizeBytes);
      output.writeBytes(bytes);
    });
  }

  *writeEntry(name: string, text: string): InterruptibleTask {
    const bytes = new TextEncoder().encode(text);
    this.entryCount += 1;
    this.contentSizeBytes += bytes.length;
    assertWithinLimit('tooManyEntries', this.entryCount);
    assertWithinLimit('entryTooLarge', bytes.length, name);
    assertWithinLimit('contentTooLarge', this.contentSizeBytes);

    const entry = new ZipDeflate(name, DEFLATE_OPTIONS);
    entry.mtime = this.modifiedAt;
    this.zip.add(entry);
    let offset = 0;
    do {
      yield;
      const chunk = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
      offset += chunk.length;
      entry.push(chunk, offset === bytes.length);
    } while (offset < bytes.length);
  }

  /** Writes the central directory. */
  finishArchive(): void {
    this.zip.end();
  }
}
