const FINAL_TEXT_FRAME = 0x81;
/** In the length field, announces that a 16-bit length follows. */
const EXTENDED_LENGTH = 126;

/**
 * Encodes less than 64 KiB as an unmasked text frame (RFC 6455, section 5.2). `WebSocket.send`
 * would repeat this for each recipient, and write the header and the payload as separate buffers.
 */
export function encodeWebSocketFrame(text: string): Buffer {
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
