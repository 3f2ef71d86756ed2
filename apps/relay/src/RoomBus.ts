import type { MemberFrame } from '@hiking/team-protocol';

/** `text` is the JSON of `frame` as it was received, which is forwarded without serializing again. */
export type FrameListener = (frame: MemberFrame, text: string) => void;

/** Carries frames to every relay process that serves their room, the publishing one included. */
export interface RoomBus {
  /** False while published frames would be lost. */
  readonly isAvailable: boolean;
  /** A process has at most one listener per channel. Returns the unsubscribe function. */
  subscribe(channel: string, listener: FrameListener): () => void;
  publish(frame: MemberFrame, text: string): void;
  close(): Promise<void>;
}
