import { classifyStorageError } from '../../../storage/StorageFailure';

export type DownloadFailure =
  /** No complete response arrived. The download resumes by itself. */
  | 'connection'
  /** The server kept answering with an error status or an invalid body. */
  | 'server'
  /** The server lacks data without which the map would have a hole. */
  | 'notFound'
  /** The provider's size limit for one download was reached. */
  | 'tooLarge'
  | 'diskFull'
  | 'unknown';

/** Messages can reach the diagnostic log, so they contain no URL or tile coordinate. */
export class DownloadError extends Error {
  constructor(
    readonly failure: DownloadFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'DownloadError';
  }
}

export function classifyDownloadError(error: unknown): DownloadFailure {
  if (error instanceof DownloadError) return error.failure;
  return classifyStorageError(error) === 'diskFull' ? 'diskFull' : 'unknown';
}
