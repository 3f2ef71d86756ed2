import type { ArchiveError, ArchiveErrorCode } from './ArchiveError';
import { ARCHIVE_LIMITS } from './zip/archiveLimits';

const { archiveTooLarge, contentTooLarge, entryTooLarge, tooManyEntries } = ARCHIVE_LIMITS;

const MESSAGES: Record<ArchiveErrorCode, string> = {
  empty: 'This file is empty. Save it to your phone again, then choose it from here.',
  notZip: 'This is not a backup. Choose the zip file that “Back up everything” created.',
  truncated: 'This file is cut off before its end. Download or copy it again.',
  damaged: 'This backup is damaged. Download or copy it again, or use another backup.',
  encrypted: 'This zip file has a password. Unzip it, and zip it again without one.',
  unsupportedZip:
    'This zip file uses a format that the app cannot read. Unzip it, and zip it again with Finder or Explorer.',
  archiveTooLarge: `This backup is larger than the limit of ${archiveTooLarge / 1e9} GB.`,
  entryTooLarge: `A file in this backup is larger than the limit of ${entryTooLarge / 1e6} MB.`,
  contentTooLarge: `Unzipped, this backup is larger than the limit of ${contentTooLarge / 1e9} GB.`,
  tooManyEntries: `This backup has more files than the limit of ${tooManyEntries}.`,
  notBackup: 'This zip file is not a backup from this app, or its manifest.json was left out.',
  multipleBackups: 'This zip file holds more than one backup. Zip each one separately.',
  newerVersion: 'This backup was made by a newer version. Update the app, then try again.',
  missingEntry: 'A file is missing from this backup. Use the original zip file.',
  invalidEntry: 'A file in this backup was changed and is not valid. Use the original zip file.',
};

export function describeArchiveError({ code, entryName }: ArchiveError): string {
  return entryName === null ? MESSAGES[code] : `${MESSAGES[code]} (${entryName})`;
}
