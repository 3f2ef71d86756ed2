import * as v from 'valibot';

export const ROOM_CODE_LENGTH = 6;

/** I and O are valid but never generated, because people read them as 1 and 0. */
const GENERATED_CHARACTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

/** A room code as typed or pasted: any case or character width, with any spaces and dashes. */
export const RoomCodeInputSchema = v.pipe(
  v.string(),
  v.normalize('NFKC'),
  v.transform((text) => text.replace(/[\s\u200b-\u2015-]/g, '')),
  v.regex(/^[A-Z2-9]{6}$/i, 'Invalid code'),
  v.toUpperCase(),
);

/** Maps `ROOM_CODE_LENGTH` random bytes to a code. 32 divides 256, so the mapping has no bias. */
export function createRoomCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) =>
    GENERATED_CHARACTERS.charAt(byte % GENERATED_CHARACTERS.length),
  ).join('');
}

export const ChannelSchema = v.pipe(v.string(), v.regex(/^team:[A-Z2-9]{6}$/));

export function formatChannel(roomCode: string): string {
  return `team:${roomCode}`;
}
