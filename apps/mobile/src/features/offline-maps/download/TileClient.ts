import { DateTime } from 'luxon';

import type { TileServices, TileUrls } from '../../../platform/maps/TileServices';
import { expandUrlTemplate, type RemoteResource } from '../tiles/MapResource';
import { DownloadError } from './DownloadError';
import { isValidResponseBody } from './isValidResponseBody';

const RETRY_DELAYS_MS = [1_000, 2_000, 4_000, 8_000];
const REQUEST_TIMEOUT_MS = 60_000;
/** A longer `Retry-After` fails the download instead of leaving it stalled. */
const MAX_RETRY_AFTER_MS = 5 * 60_000;
/** Measured on alpine vector tiles. Used when the HTTP stack hides the compressed length. */
const GZIP_SIZE_RATIO = 0.67;
/** The gzip encoding of no data takes 20 bytes, plus optional header fields. */
const MAX_EMPTY_CONTENT_LENGTH = 64;

export interface RetryTimer {
  getNowMs(): number;
  waitForDelay(delayMs: number, signal: AbortSignal): Promise<void>;
}

interface TileClientOptions {
  readonly urls: TileUrls;
  readonly userAgent: string;
  readonly fetch: TileServices['fetch'];
  readonly timer: RetryTimer;
}

interface FetchedResource {
  readonly body: Uint8Array;
  readonly transferredBytes: number;
}

/** Fetches and validates map resources, with retries. A `Retry-After` pauses all its requests. */
export class TileClient {
  private pausedUntil = 0;

  constructor(private readonly options: TileClientOptions) {}

  /** Resolves to null when the server has no such resource. */
  async fetchResource(
    resource: RemoteResource,
    signal: AbortSignal,
  ): Promise<FetchedResource | null> {
    for (let attemptIndex = 0; ; attemptIndex++) {
      await this.waitUntilUnpaused(signal);
      try {
        return await this.attemptFetch(resource, signal);
      } catch (error) {
        const delayMs = RETRY_DELAYS_MS[attemptIndex];
        if (delayMs === undefined || signal.aborted) throw error;
        await this.options.timer.waitForDelay(delayMs, signal);
      }
    }
  }

  private async waitUntilUnpaused(signal: AbortSignal): Promise<void> {
    const { timer } = this.options;
    while (this.pausedUntil > timer.getNowMs()) {
      const remainingMs = this.pausedUntil - timer.getNowMs();
      if (remainingMs > MAX_RETRY_AFTER_MS) {
        throw new DownloadError('server', `Retry-After expires in ${remainingMs} ms`);
      }
      await timer.waitForDelay(remainingMs, signal);
    }
  }

  private async attemptFetch(
    resource: RemoteResource,
    signal: AbortSignal,
  ): Promise<FetchedResource | null> {
    const { kind } = resource;
    const { status, headers, body } = await this.sendRequest(resource, signal);
    if (status === 404 || (status === 204 && kind !== 'vector')) return null;
    if (status !== 200 && status !== 204) {
      const retryTime = parseRetryAfter(headers.get('Retry-After'), this.options.timer.getNowMs());
      this.pausedUntil = Math.max(this.pausedUntil, retryTime ?? 0);
      throw new DownloadError('server', `The ${kind} request returned HTTP ${status}`);
    }
    // A captive portal answers every request with HTTP 200 and its own page.
    if (headers.get('Content-Type')?.startsWith('text/html') || !isValidResponseBody(kind, body)) {
      throw new DownloadError('server', `The ${kind} body of ${body.length} bytes is invalid`);
    }
    const contentLength = Number(headers.get('Content-Length'));
    // A compressed response that is cut off early can decode to no bytes, like an empty tile.
    if (body.length === 0 && contentLength > MAX_EMPTY_CONTENT_LENGTH) {
      throw new DownloadError('connection', `Content-Length is ${contentLength} for an empty body`);
    }
    return { body, transferredBytes: contentLength || Math.ceil(body.length * GZIP_SIZE_RATIO) };
  }

  private async sendRequest(
    resource: RemoteResource,
    signal: AbortSignal,
  ): Promise<{ status: number; headers: Pick<Headers, 'get'>; body: Uint8Array }> {
    const { urls, userAgent, fetch } = this.options;
    try {
      const response = await fetch(expandUrlTemplate(urls[resource.kind], resource), {
        headers: { 'User-Agent': userAgent },
        credentials: 'omit',
        signal: AbortSignal.any([signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]),
      });
      const body = new Uint8Array(await response.arrayBuffer());
      return { status: response.status, headers: response.headers, body };
    } catch (cause) {
      throw new DownloadError('connection', `The ${resource.kind} request failed`, { cause });
    }
  }
}

/** Returns the time that a `Retry-After` header names, in seconds from `now` or as an HTTP date. */
function parseRetryAfter(header: string | null, now: number): number | null {
  if (header === null) return null;
  if (/^\d+$/.test(header)) return now + Number(header) * 1000;
  const date = DateTime.fromHTTP(header);
  return date.isValid ? date.toMillis() : null;
}
