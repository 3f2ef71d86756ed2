import { Gunzip } from 'fflate';
import * as v from 'valibot';

import { type RecordingEvent, RecordingEventSchema } from './RecordingEvent';

const GZIP_HEADER_LENGTH = 10;

/** The message starts with the file name and, for a malformed line, the line number. */
export class RecordingError extends Error {
  override readonly name = 'RecordingError';
}

function describeError(error: unknown): string {
  if (v.isValiError(error)) {
    const path = v.getDotPath(error.issues[0]);
    return path ? `${path}: ${error.message}` : error.message;
  }
  return String(error);
}

/** Unlike `gunzipSync`, the stream reads every member of concatenated gzip files. */
function decompressText(bytes: Uint8Array, fileName: string): string {
  let text = '';
  const decoder = new TextDecoder();
  try {
    if (bytes.length <= GZIP_HEADER_LENGTH) throw new RangeError('No data after the gzip header');
    new Gunzip((chunk) => (text += decoder.decode(chunk, { stream: true }))).push(bytes, true);
  } catch (error) {
    throw new RecordingError(`${fileName}: invalid or truncated gzip data`, { cause: error });
  }
  return text;
}

/** Parses UTF-8 JSON Lines, optionally gzipped. `fileName` is used in error messages only. */
export function parseRecording(bytes: Uint8Array, fileName: string): RecordingEvent[] {
  const hasGzipSignature = bytes[0] === 0x1f && bytes[1] === 0x8b;
  const text = hasGzipSignature ? decompressText(bytes, fileName) : new TextDecoder().decode(bytes);
  return text.split(/\r\n|\r|\n/).flatMap((line, lineIndex) => {
    // trim() also removes a byte order mark.
    const json = line.trim();
    if (json === '') return [];
    try {
      return v.parse(RecordingEventSchema, JSON.parse(json));
    } catch (error) {
      throw new RecordingError(`${fileName}:${lineIndex + 1}: ${describeError(error)}`, {
        cause: error,
      });
    }
  });
}
