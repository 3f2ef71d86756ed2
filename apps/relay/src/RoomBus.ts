import type { MemberFrame } from '@hiking/team-protocol';

export type FrameListener = (frame: MemberFrame) => void;

/** Carries frames to every relay process that serves their room, the publishing one included. */
export interface RoomBus {
  /** False while published frames would be lost. */
  readonly isAvailable: boolean;
  /** A process has at most one listener per channel. Returns the unsubscribe function. */
  subscribe(channel: string, listener: FrameListener): () => void;
  publish(frame: MemberFrame): void;
  close(): Promise<void>;
}
