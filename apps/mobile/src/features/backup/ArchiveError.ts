export type ArchiveErrorCode =
  | 'empty'
  | 'notZip'
  | 'truncated'
  | 'damaged'
  | 'encrypted'
  | 'unsupportedZip'
  | 'archiveTooLarge'
  | 'entryTooLarge'
  | 'contentTooLarge'
  | 'tooManyEntries'
  | 'notBackup'
  | 'multipleBackups'
  | 'newerVersion'
  | 'missingEntry'
  | 'invalidEntry';

/** A backup archive that cannot be read, or that would exceed a limit. */
export class ArchiveError extends Error {
  constructor(
    readonly code: ArchiveErrorCode,
    message: string,
    /** The entry that caused the error. */
    readonly entryName: string | null = null,
  ) {
    super(message);
  }
}
