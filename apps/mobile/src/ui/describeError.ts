import { classifyStorageError, type StorageFailure } from '../storage/StorageFailure';
import { UserFacingError } from './UserFacingError';

export const STORAGE_FAILURE_ADVICE: Record<StorageFailure, string> = {
  diskFull: 'Your phone is out of storage. Free up some space.',
  corrupt: 'The file that holds your hikes is damaged.',
  newerVersion: 'Your hikes were saved by a newer version. Update the app.',
  unknown: 'If this keeps happening, restart the app.',
};

/** `failureMessage` is a sentence that says what failed, such as "Could not export." */
export function describeError(error: unknown, failureMessage: string): string {
  if (error instanceof UserFacingError) return error.message;
  return `${failureMessage} ${STORAGE_FAILURE_ADVICE[classifyStorageError(error)]}`;
}
