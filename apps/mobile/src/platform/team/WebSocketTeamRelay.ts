import { formatChannel, type MemberFrame, type SharedPosition } from '@hiking/team-protocol';

import { RoomConnection, type RoomConnectionDependencies } from './RoomConnection';
import type { TeamRelay, TeamRelayStatus } from './TeamRelay';

/** The client of apps/relay. It uses the network only between `join` and `leave`. */
export class WebSocketTeamRelay implements TeamRelay {
  private connection: RoomConnection | null = null;
  private readonly messageListeners: ((frame: MemberFrame) => void)[] = [];
  private readonly statusListeners: ((status: TeamRelayStatus) => void)[] = [];

  constructor(private readonly dependencies: RoomConnectionDependencies) {}

  join(roomCode: string, memberId: string, displayName: string): void {
    this.leave();
    const identity = { memberId, displayName };
    this.connection = new RoomConnection(this.dependencies, formatChannel(roomCode), identity, {
      onMessage: (frame): void => this.messageListeners.forEach((listener) => listener(frame)),
      onStatus: (status): void => this.statusListeners.forEach((listener) => listener(status)),
    });
    this.connection.open();
  }

  publish(position: SharedPosition | null): void {
    this.connection?.publish(position);
  }

  leave(): void {
    this.connection?.close();
    this.connection = null;
  }

  onMessage(listener: (frame: MemberFrame) => void): void {
    this.messageListeners.push(listener);
  }

  onStatus(listener: (status: TeamRelayStatus) => void): void {
    this.statusListeners.push(listener);
  }
}
