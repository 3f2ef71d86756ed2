import { gunzipSync, strFromU8 } from 'fflate';
import * as v from 'valibot';

import { type RecordingEvent, RecordingEventSchema } from './RecordingEvent';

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

function decompressBytes(bytes: Uint8Array, fileName: string): Uint8Array {
  const hasGzipSignature = bytes[0] === 0x1f && bytes[1] === 0x8b;
  try {
    return hasGzipSignature ? gunzipSync(bytes) : bytes;
  } catch (error) {
    throw new RecordingError(`${fileName}: invalid or truncated gzip data`, { cause: error });
  }
}

/** Parses UTF-8 JSON Lines, optionally gzipped. `fileName` is used in error messages only. */
export function parseRecording(bytes: Uint8Array, fileName: string): RecordingEvent[] {
  const lines = strFromU8(decompressBytes(bytes, fileName)).split(/\r\n|\r|\n/);
  return lines.flatMap((line, lineIndex) => {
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
