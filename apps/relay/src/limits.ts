import type { Rate } from './TokenBucket';

export const MAX_MEMBERS_PER_ROOM = 32;

/** A member that reconnects has several connections until the dead ones expire. */
export const MAX_CONNECTIONS_PER_ROOM = 4 * MAX_MEMBERS_PER_ROOM;

/** The burst holds the frames that a stalled mobile connection delivers at once. */
export const FRAME_RATE: Rate = { burstSize: 40, refillIntervalMs: 500 };

/** Per address. Nearly every guessed code opens a new room, so this limits code guessing. */
export const NEW_ROOM_RATE: Rate = { burstSize: 20, refillIntervalMs: 60_000 };

export const JOIN_TIMEOUT_MS = 5_000;
export const IDLE_TIMEOUT_MS = 60_000;
export const CLOSE_TIMEOUT_MS = 2_000;

/** Unsent bytes per connection, beyond the kernel's buffer. */
export const MAX_BUFFERED_BYTES = 64 * 1024;
