import type { Duplex } from 'node:stream';

import {
  type MemberIdentity,
  parseClientFrame,
  PUBLISH_INTERVAL_MS,
  type RelayErrorCode,
  type RelayFrame,
} from '@hiking/team-protocol';
import { WebSocket } from 'ws';

import type { AddressQuota } from './AddressQuotas';
import { encodeWebSocketFrame } from './encodeWebSocketFrame';
import { FRAME_RATE, IDLE_TIMEOUT_MS, JOIN_TIMEOUT_MS, MAX_BUFFERED_BYTES } from './limits';
import type { RoomBus } from './RoomBus';
import type { Membership, Rooms } from './Rooms';
import { TokenBucket } from './TokenBucket';

const CLOSE_CODES = { normal: 1000, goingAway: 1001, policyViolation: 1008 } as const;

/** A connection that is silent for longer may be dead, so newcomers are not told about it. */
const MAX_PRESENCE_AGE_MS = 1.5 * PUBLISH_INTERVAL_MS;

/** The relay's side of the team protocol for one WebSocket. */
export class Connection {
  private membership: Membership | null = null;
  private readonly frameTokens = new TokenBucket(FRAME_RATE);

  constructor(
    private readonly webSocket: WebSocket,
    /** The TCP socket under `webSocket`. */
    private readonly socket: Duplex,
    private readonly quota: AddressQuota,
    private readonly rooms: Rooms,
    private readonly bus: RoomBus,
    /** Until the join, the time at which the connection opened. */
    public lastFrameAt: number,
  ) {
    quota.connectionCount += 1;
  }

  /** Counts a frame of any type against the rate limit. Returns whether to process it. */
  admitFrame(now: number): boolean {
    if (!this.isOpen) return false;
    if (this.frameTokens.takeToken(now)) return true;
    this.closeWithError('rate_limited');
    return false;
  }

  handleMessage(data: Buffer, isBinary: boolean, now: number): void {
    if (!this.admitFrame(now)) return;
    if (!this.bus.isAvailable) return this.closeWithError('unavailable');

    const text = data.toString();
    const frame = isBinary ? null : parseClientFrame(text);
    const { membership } = this;
    if (frame?.event === 'join' && !membership) {
      return this.joinRoom(frame.channel, frame.payload, now);
    }
    if (
      !frame ||
      frame.event === 'join' ||
      frame.channel !== membership?.channel ||
      (frame.event !== 'heartbeat' && frame.payload.memberId !== membership.identity.memberId)
    ) {
      return this.sendError('invalid_frame');
    }

    this.lastFrameAt = now;
    if (frame.event === 'heartbeat') return this.sendFrame(frame);
    this.bus.publish(frame, text);
    if (frame.event === 'leave') this.close('normal');
  }

  /** Publishes no `leave`: the others keep the last position of a member that lost its signal. */
  handleClose(): void {
    this.quota.connectionCount -= 1;
    this.leaveRoom();
  }

  enforceTimeouts(now: number): void {
    const silenceMs = now - this.lastFrameAt;
    if (silenceMs >= IDLE_TIMEOUT_MS) this.webSocket.terminate();
    else if (!this.membership && silenceMs >= JOIN_TIMEOUT_MS) this.closeWithError('join_timeout');
  }

  /** Without compression `ws` writes whole frames synchronously, so the two never interleave. */
  writeBytes(bytes: Buffer): void {
    if (!this.isOpen) return;
    if (this.socket.writableLength > MAX_BUFFERED_BYTES) this.webSocket.terminate();
    else this.socket.write(bytes);
  }

  close(reason: keyof typeof CLOSE_CODES): void {
    this.leaveRoom();
    this.webSocket.close(CLOSE_CODES[reason]);
  }

  private get isOpen(): boolean {
    return this.webSocket.readyState === WebSocket.OPEN;
  }

  private joinRoom(channel: string, identity: MemberIdentity, now: number): void {
    // Existing rooms are refused too, so that the answer does not reveal which codes are in use.
    if (!this.quota.newRooms.hasToken(now)) return this.closeWithError('too_many_joins');
    if (!this.rooms.hasCapacity(channel, identity.memberId)) {
      return this.closeWithError('room_full');
    }

    const others = this.rooms.getMemberships(channel);
    if (others.length === 0) this.quota.newRooms.takeToken(now);

    this.sendFrame({ channel, event: 'joined', payload: {} });
    for (const other of others) {
      const isPresent = now - other.connection.lastFrameAt <= MAX_PRESENCE_AGE_MS;
      if (isPresent && other.identity.memberId !== identity.memberId) {
        this.sendFrame({ channel, event: 'presence', payload: other.identity });
      }
    }

    this.lastFrameAt = now;
    this.membership = { channel, identity, connection: this };
    this.rooms.addMembership(this.membership);
    const presence = { channel, event: 'presence', payload: identity } as const;
    this.bus.publish(presence, JSON.stringify(presence));
  }

  private leaveRoom(): void {
    if (this.membership) this.rooms.removeMembership(this.membership);
    this.membership = null;
  }

  private sendFrame(frame: RelayFrame): void {
    this.writeBytes(encodeWebSocketFrame(JSON.stringify(frame)));
  }

  private sendError(code: RelayErrorCode): void {
    this.sendFrame({
      channel: this.membership?.channel ?? null,
      event: 'error',
      payload: { code },
    });
  }

  private closeWithError(code: RelayErrorCode): void {
    this.sendError(code);
    this.close(code === 'unavailable' ? 'goingAway' : 'policyViolation');
  }
}
