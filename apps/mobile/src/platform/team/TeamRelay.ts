import type { MemberFrame, RelayErrorCode, SharedPosition } from '@hiking/team-protocol';

/**
 * `connecting` is the first attempt. `offline` means that the phone has no network and has not
 * reached the room yet; after that, every interruption is `reconnecting`.
 */
export type ConnectionState = 'connecting' | 'connected' | 'reconnecting' | 'offline';

export type RelayFailure = RelayErrorCode | 'connection_failed';

export interface TeamRelayStatus {
  state: ConnectionState;
  /** Set when the relay refused or failed the latest attempt. A timeout is not a failure. */
  failure: RelayFailure | null;
}

/** Membership of one team room at a time. */
export interface TeamRelay {
  /** Leaves the current room, and then keeps rejoining `roomCode` until `leave` is called. */
  join(roomCode: string, memberId: string, displayName: string): void;
  /**
   * Sends `pos`, or `presence` when `position` is null. Nothing is queued while disconnected,
   * because it would be outdated on arrival.
   */
  publish(position: SharedPosition | null): void;
  leave(): void;
  /** `listener` receives the valid frames of the other members, for the lifetime of the app. */
  onMessage(listener: (frame: MemberFrame) => void): void;
  /** `listener` receives each status between `join` and `leave`, for the lifetime of the app. */
  onStatus(listener: (status: TeamRelayStatus) => void): void;
}
