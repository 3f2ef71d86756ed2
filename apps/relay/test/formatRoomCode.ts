import { createRoomCode, ROOM_CODE_LENGTH } from '@hiking/team-protocol';

/** Returns a different valid code for each `roomIndex`. */
export function formatRoomCode(roomIndex: number): string {
  return createRoomCode(
    Uint8Array.from({ length: ROOM_CODE_LENGTH }, (_, index) => roomIndex >> (5 * index)),
  );
}
