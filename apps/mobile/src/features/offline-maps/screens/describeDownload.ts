import type { DownloadFailure } from '../download/DownloadError';
import type { DownloadQueue } from '../download/DownloadQueue';

/** The part of the progress bar that fetching fills. Contours fill the rest. */
const FETCHING_FRACTION = 0.7;

const FAILURE_MESSAGES: Record<Exclude<DownloadFailure, 'connection'>, string> = {
  server:
    'The map server did not send the map. If this Wi-Fi needs a sign-in, do that first. Otherwise try again later.',
  notFound:
    'The map server has no data for part of this area. Try again later, or choose another area.',
  tooLarge:
    'This area holds too much detail for one download. Cancel it, zoom in and download a smaller area.',
  diskFull: 'Your phone is almost full. Free up some space and try again.',
  unknown: 'The map could not be saved. Try again.',
};

export type DownloadDescription =
  | { state: 'active'; title: string; message: string; fraction: number }
  | { state: 'waiting'; title: string; message: string }
  | { state: 'failed'; title: string; message: string; canRetry: boolean };

/** Describes the download of a region that is not ready. */
export function describeDownload(queue: DownloadQueue, regionId: string): DownloadDescription {
  const failure = queue.failures.get(regionId);
  if (failure) {
    return {
      state: 'failed',
      title: 'Download stopped',
      message: FAILURE_MESSAGES[failure],
      canRetry: failure !== 'tooLarge',
    };
  }
  const { progress } = queue;
  if (progress?.regionId !== regionId) {
    const title = progress ? 'Waiting for another download' : 'Waiting for a connection';
    return {
      state: 'waiting',
      title,
      message: 'This map is not ready yet. It continues by itself.',
    };
  }
  const message = 'Keep the app open until the map is ready.';
  if (progress.phase === 'fetching') {
    return {
      state: 'active',
      title: 'Downloading',
      message,
      fraction: FETCHING_FRACTION * progress.fraction,
    };
  }
  const fraction = FETCHING_FRACTION + (1 - FETCHING_FRACTION) * progress.fraction;
  return { state: 'active', title: 'Drawing contour lines', message, fraction };
}
