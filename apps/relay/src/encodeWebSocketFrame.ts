import type { RelayFrame } from '@hiking/team-protocol';

const FINAL_TEXT_FRAME = 0x81;
/** In the length field, announces that a 16-bit length follows. */
const EXTENDED_LENGTH = 126;

/**
 * Encodes an unmasked text frame (RFC 6455, section 5.2). `WebSocket.send` would repeat this work
 * for each recipient of a broadcast, and write the header and the payload as separate buffers.
 */
export function encodeWebSocketFrame(frame: RelayFrame): Buffer {
  const text = JSON.stringify(frame);
  const byteLength = Buffer.byteLength(text);
  const header =
    byteLength < EXTENDED_LENGTH
      ? [FINAL_TEXT_FRAME, byteLength]
      : [FINAL_TEXT_FRAME, EXTENDED_LENGTH, byteLength >> 8, byteLength & 0xff];
  const bytes = Buffer.allocUnsafe(header.length + byteLength);
  bytes.set(header);
  bytes.write(text, header.length);
  return bytes;
}
