import { Gunzip, gunzipSync, strFromU8 } from 'fflate';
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

/** `gunzipSync` reads only the first of concatenated files, and the stream accepts truncated ones. */
function splitGzipMembers(bytes: Uint8Array): Uint8Array[] {
  const offsets = [0];
  const stream = new Gunzip(() => undefined);
  stream.onmember = (offset): number => offsets.push(offset);
  stream.push(bytes, true);
  return offsets.map((offset, index) => bytes.subarray(offset, offsets[index + 1]));
}

function decompressText(bytes: Uint8Array, fileName: string): string {
  try {
    return splitGzipMembers(bytes)
      .map((member) => strFromU8(gunzipSync(member)))
      .join('');
  } catch (error) {
    throw new RecordingError(`${fileName}: invalid or truncated gzip data`, { cause: error });
  }
}

/** Parses UTF-8 JSON Lines, optionally gzipped. `fileName` is used in error messages only. */
export function parseRecording(bytes: Uint8Array, fileName: string): RecordingEvent[] {
  const hasGzipSignature = bytes[0] === 0x1f && bytes[1] === 0x8b;
  const text = hasGzipSignature ? decompressText(bytes, fileName) : strFromU8(bytes);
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
