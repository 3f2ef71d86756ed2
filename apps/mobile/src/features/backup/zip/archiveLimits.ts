import { ArchiveError } from '../ArchiveError';

/** The highest accepted value, by the code of the error above it. Sizes are in bytes. */
export const ARCHIVE_LIMITS = {
  archiveTooLarge: 2e9,
  /** One decompressed entry. A day with a point in every second takes about 20 MB. */
  entryTooLarge: 64e6,
  /** All decompressed entries. */
  contentTooLarge: 8e9,
  /** A day takes two entries. */
  tooManyEntries: 65_000,
};

/** The writer applies the limits too, so that it creates no archive that the reader refuses. */
export function assertWithinLimit(
  code: keyof typeof ARCHIVE_LIMITS,
  value: number,
  entryName: string | null = null,
): void {
  const limit = ARCHIVE_LIMITS[code];
  if (value > limit) {
    throw new ArchiveError(code, `value must be at most ${limit}, got ${value}`, entryName);
  }
}
