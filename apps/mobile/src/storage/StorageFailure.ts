export type StorageFailure = 'diskFull' | 'corrupt' | 'newerVersion' | 'unknown';

export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, got ${version}`);
  }
}

/** Expo's modules pass on the messages of SQLite and the operating system, but not their codes. */
export function classifyStorageError(error: unknown): StorageFailure {
  if (error instanceof NewerDatabaseError) return 'newerVersion';
  const message = String(error);
  if (/disk is full|ENOSPC|no space left|out of space|enough space/i.test(message))
    return 'diskFull';
  if (/disk image is malformed|malformed database|not a database/i.test(message)) return 'corrupt';
  return 'unknown';
}
