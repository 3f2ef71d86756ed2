import { RecordLayout } from './RecordLayout';

// The records are specified in section 4.3 of PKWARE's APPNOTE.TXT.

export interface ZipEntry {
  name: string;
  compressionMethod: number;
  crc32: number;
  compressedSizeBytes: number;
  sizeBytes: number;
  localHeaderOffset: number;
}

const ENTRY_FIELD_SIZES = {
  requiredVersion: 2,
  flags: 2,
  compressionMethod: 2,
  dosTime: 2,
  dosDate: 2,
  crc32: 4,
  compressedSizeBytes: 4,
  sizeBytes: 4,
  nameSizeBytes: 2,
  extraFieldSizeBytes: 2,
} as const;

/** Followed by the name, the extra field and the entry's data. */
export const LOCAL_HEADER = new RecordLayout(0x04034b50, ENTRY_FIELD_SIZES);

/** Followed by the name, the extra field and the comment. */
export const DIRECTORY_HEADER = new RecordLayout(0x02014b50, {
  writerVersion: 2,
  ...ENTRY_FIELD_SIZES,
  commentSizeBytes: 2,
  diskIndex: 2,
  internalAttributes: 2,
  externalAttributes: 4,
  localHeaderOffset: 4,
});

/** Followed only by the comment. */
export const END_RECORD = new RecordLayout(0x06054b50, {
  diskIndex: 2,
  directoryDiskIndex: 2,
  diskEntryCount: 2,
  entryCount: 2,
  directorySizeBytes: 4,
  directoryOffset: 4,
  commentSizeBytes: 2,
});
