import type { MemberFrame, MemberIdentity } from '@hiking/team-protocol';

import { encodeWebSocketFrame } from './encodeWebSocketFrame';
import { MAX_CONNECTIONS_PER_ROOM, MAX_MEMBERS_PER_ROOM } from './limits';
import type { RoomBus } from './RoomBus';

/** Binds one connection to a room and an identity. */
export interface Membership {
  readonly channel: string;
  readonly identity: MemberIdentity;
  readonly connection: { readonly lastFrameAt: number; writeBytes(bytes: Buffer): void };
}

interface Room {
  memberships: Membership[];
  readonly unsubscribe: () => void;
}

/** The rooms that have a member on this process. No position is stored. */
export class Rooms {
  private readonly roomsByChannel = new Map<string, Room>();

  constructor(private readonly bus: RoomBus) {}

  getMemberships(channel: string): readonly Membership[] {
    return this.roomsByChannel.get(channel)?.memberships ?? [];
  }

  /** A member that reconnects is counted once, so that it can rejoin a full room. */
  hasCapacity(channel: string, memberId: string): boolean {
    const memberIds = this.getMemberships(channel).map(({ identity }) => identity.memberId);
    return (
      memberIds.length < MAX_CONNECTIONS_PER_ROOM &&
      new Set(memberIds).add(memberId).size <= MAX_MEMBERS_PER_ROOM
    );
  }

  addMembership(membership: Membership): void {
    const { channel } = membership;
    const room = this.roomsByChannel.get(channel);
    if (room) {
      room.memberships.push(membership);
    } else {
      const unsubscribe = this.bus.subscribe(channel, this.deliverFrame);
      this.roomsByChannel.set(channel, { memberships: [membership], unsubscribe });
    }
  }

  removeMembership(membership: Membership): void {
    const room = this.roomsByChannel.get(membership.channel);
    if (!room) return;
    room.memberships = room.memberships.filter((other) => other !== membership);
    if (room.memberships.length === 0) {
      room.unsubscribe();
      this.roomsByChannel.delete(membership.channel);
    }
  }

  private readonly deliverFrame = (frame: MemberFrame, text: string): void => {
    const bytes = encodeWebSocketFrame(text);
    for (const { identity, connection } of this.getMemberships(frame.channel)) {
      if (identity.memberId !== frame.payload.memberId) connection.writeBytes(bytes);
    }
  };
}
