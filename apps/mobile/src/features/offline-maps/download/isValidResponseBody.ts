import { PbfReader } from 'pbf';

import type { TileUrls } from '../../../platform/maps/TileServices';

/** Protocol Buffers tags: a field number followed by the length-delimited wire type. */
const VECTOR_LAYER_TAG = (3 << 3) | 2;
const FONT_STACK_TAG = (1 << 3) | 2;

const RIFF_HEADER_LENGTH = 12;

/** Checks the framing of a body, which rejects error pages and truncated responses. */
export function isValidResponseBody(kind: keyof TileUrls, body: Uint8Array): boolean {
  switch (kind) {
    case 'vector':
      return isMessageSequence(body, VECTOR_LAYER_TAG);
    case 'glyphs':
      return body.length > 0 && isMessageSequence(body, FONT_STACK_TAG);
    case 'elevation':
      return isCompleteWebp(body);
  }
}

function isMessageSequence(body: Uint8Array, expectedTag: number): boolean {
  const reader = new PbfReader(body);
  try {
    while (reader.pos < body.length) {
      if (reader.readVarint() !== expectedTag) return false;
      reader.skip(expectedTag);
    }
  } catch {
    // The reader throws on a malformed varint.
    return false;
  }
  return reader.pos === body.length;
}

function isCompleteWebp(body: Uint8Array): boolean {
  if (body.length <= RIFF_HEADER_LENGTH) return false;
  const header = String.fromCharCode(...body.subarray(0, RIFF_HEADER_LENGTH));
  const declaredLength = new DataView(body.buffer, body.byteOffset).getUint32(4, true) + 8;
  return header.startsWith('RIFF') && header.endsWith('WEBP') && declaredLength === body.length;
}
