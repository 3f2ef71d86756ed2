import { TextDecoder } from '@exodus/bytes/encoding.js';
import sniffEncoding from 'html-encoding-sniffer';

import type { GpxContent } from './GpxContent';
import { GpxParser } from './GpxParser';
import { GpxReadError } from './GpxReadError';

export const MAX_GPX_FILE_SIZE_MB = 50;
const MAX_FILE_SIZE_BYTES = MAX_GPX_FILE_SIZE_MB * 1024 * 1024;
const CHUNK_SIZE_BYTES = 32 * 1024;

export interface ByteSource {
  readonly sizeBytes: number;
  /** Returns fewer than `length` bytes at the end of the source. */
  readBytes(offset: number, length: number): Uint8Array;
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    sizeBytes: bytes.length,
    readBytes: (offset, length) => bytes.subarray(offset, offset + length),
  };
}

/** Reads a GPX 1.0 or 1.1 file. Throws `GpxReadError` when the file is unusable. */
export function readGpx(source: ByteSource): GpxContent {
  const steps = readGpxInSteps(source);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/**
 * Like `readGpx`, but yields after each chunk, so that the caller can pause or cancel.
 * `onProgress` receives the fraction of the file that has been read.
 */
export function* readGpxInSteps(
  source: ByteSource,
  onProgress?: (fraction: number) => void,
): Generator<void, GpxContent, void> {
  const { sizeBytes } = source;
  validateFileSize(sizeBytes);

  const decoder = createDecoder(source.readBytes(0, CHUNK_SIZE_BYTES));
  const parser = new GpxParser();
  let offset = 0;
  let chunkSizeBytes = CHUNK_SIZE_BYTES;
  while (offset < sizeBytes) {
    const previousElementCount = parser.elementCount;
    parser.writeChunk(decoder.decode(source.readBytes(offset, chunkSizeBytes), { stream: true }));
    offset = Math.min(offset + chunkSizeBytes, sizeBytes);
    // An unfinished token, such as an embedded photo, is rescanned with each chunk. Doubling the
    // chunk size keeps the total time linear.
    const isTokenUnfinished = parser.elementCount === previousElementCount;
    chunkSizeBytes = isTokenUnfinished ? chunkSizeBytes * 2 : CHUNK_SIZE_BYTES;
    onProgress?.(offset / sizeBytes);
    yield;
  }
  return parser.finishDocument();
}

function validateFileSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new GpxReadError('empty', 'file is empty');
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new GpxReadError(
      'tooLarge',
      `file size must be at most ${MAX_GPX_FILE_SIZE_MB} MB, got ${sizeBytes} bytes`,
    );
  }
}

function createDecoder(firstBytes: Uint8Array): InstanceType<typeof TextDecoder> {
  const encoding = sniffEncoding(firstBytes, { xml: true });
  // The Encoding Standard gives this name to the encodings that it does not decode.
  if (encoding === 'replacement') {
    throw new GpxReadError('unsupportedEncoding', 'declared encoding is not supported');
  }
  return new TextDecoder(encoding);
}
