import {
  type ClientFrame,
  createPublishFrame,
  isMemberFrame,
  type MemberFrame,
  type MemberIdentity,
  parseRelayFrame,
  type SharedPosition,
} from '@hiking/team-protocol';
import { reaction } from 'mobx';

import type { Clock, DeviceState } from '../system/SystemServices';
import { DeadlineTimer } from './DeadlineTimer';
import type { RelayFailure, TeamRelayStatus } from './TeamRelay';

const CONNECT_TIMEOUT_MS = 15_000;
/** Frames from the other members also prove that the connection works, so few are sent. */
const HEARTBEAT_DELAY_MS = 15_000;
const SILENCE_TIMEOUT_MS = 30_000;
const RECONNECT_MIN_DELAY_MS = 1_000;
const RECONNECT_MAX_DELAY_MS = 30_000;

export interface RoomConnectionDependencies {
  openSocket: () => WebSocket;
  clock: Pick<Clock, 'getNowMs'>;
  deviceState: Pick<DeviceState, 'isOnline'>;
}

interface RoomListener {
  onMessage(frame: MemberFrame): void;
  onStatus(status: TeamRelayStatus): void;
}

/** Keeps one member in one room, over as many successive WebSockets as that takes. */
export class RoomConnection {
  private socket: WebSocket | null = null;
  private isJoined = false;
  private hasEverJoined = false;
  private failedAttemptCount = 0;
  private stopWatchingNetwork?: () => void;
  private readonly timers: Record<'silence' | 'heartbeat' | 'reconnect', DeadlineTimer>;

  constructor(
    private readonly dependencies: RoomConnectionDependencies,
    private readonly channel: string,
    private readonly identity: MemberIdentity,
    private readonly listener: RoomListener,
  ) {
    const { clock } = dependencies;
    this.timers = {
      silence: new DeadlineTimer(clock, () => this.scheduleReconnect(null)),
      heartbeat: new DeadlineTimer(clock, () =>
        this.sendFrame({ channel, event: 'heartbeat', payload: {} }),
      ),
      reconnect: new DeadlineTimer(clock, () => this.connectSocket()),
    };
  }

  open(): void {
    const { deviceState } = this.dependencies;
    this.stopWatchingNetwork = reaction(
      () => deviceState.isOnline,
      (isOnline) => (isOnline ? this.handleNetworkReturn() : this.scheduleReconnect(null)),
    );
    this.reportStatus(null);
    // The OS can be wrong about having no network, so attempts are made regardless.
    this.connectSocket();
  }

  publish(position: SharedPosition | null): void {
    // Sensor events drive publishing, and they arrive even while timers are frozen.
    for (const timer of Object.values(this.timers)) timer.fireIfDue();
    if (this.isJoined) this.sendFrame(createPublishFrame(this.channel, this.identity, position));
  }

  close(): void {
    const { socket, channel, identity } = this;
    // An open socket has sent its join, so the others can know this member before `joined` arrives.
    if (socket && socket.readyState === socket.OPEN) {
      this.sendFrame({ channel, event: 'leave', payload: { memberId: identity.memberId } });
    }
    this.stopWatchingNetwork?.();
    this.discardSocket();
  }

  private connectSocket(): void {
    this.discardSocket();
    try {
      this.socket = this.dependencies.openSocket();
    } catch {
      return this.scheduleReconnect('connection_failed');
    }
    const { socket, channel, identity } = this;
    socket.onopen = (): void => this.sendFrame({ channel, event: 'join', payload: identity });
    socket.onmessage = ({ data }): void => this.handleMessage(data);
    // `close` also follows every `error`.
    socket.onclose = (): void => this.scheduleReconnect(this.isJoined ? null : 'connection_failed');
    this.timers.silence.restart(CONNECT_TIMEOUT_MS);
  }

  /** Does not wait for `close`, which can take minutes on a dead connection. */
  private discardSocket(): void {
    for (const timer of Object.values(this.timers)) timer.cancel();
    const { socket } = this;
    this.socket = null;
    this.isJoined = false;
    if (!socket) return;
    socket.onmessage = null;
    socket.onclose = null;
    // React Native on Android ignores close() until the socket has opened.
    socket.onopen = (): void => socket.close();
    socket.close();
  }

  private handleMessage(data: unknown): void {
    const frame = parseRelayFrame(data);
    if (frame?.event === 'error' && frame.payload.code !== 'invalid_frame') {
      return this.scheduleReconnect(frame.payload.code);
    }
    if (frame?.channel !== this.channel) return;

    this.timers.heartbeat.restart(HEARTBEAT_DELAY_MS);
    this.timers.silence.restart(SILENCE_TIMEOUT_MS);
    if (frame.event === 'joined') {
      this.isJoined = true;
      this.hasEverJoined = true;
      this.failedAttemptCount = 0;
      this.reportStatus(null);
    } else if (isMemberFrame(frame)) {
      this.listener.onMessage(frame);
    }
  }

  private handleNetworkReturn(): void {
    if (this.isJoined) return;
    this.failedAttemptCount = 0;
    this.reportStatus(null);
    this.connectSocket();
  }

  private scheduleReconnect(failure: RelayFailure | null): void {
    this.discardSocket();
    const delayMs = RECONNECT_MIN_DELAY_MS * 2 ** this.failedAttemptCount;
    this.timers.reconnect.restart(Math.min(delayMs, RECONNECT_MAX_DELAY_MS));
    this.failedAttemptCount += 1;
    this.reportStatus(failure);
  }

  private reportStatus(failure: RelayFailure | null): void {
    this.listener.onStatus(this.getStatus(failure));
  }

  private getStatus(failure: RelayFailure | null): TeamRelayStatus {
    if (this.isJoined) return { state: 'connected', failure: null };
    if (!this.dependencies.deviceState.isOnline) {
      return { state: this.hasEverJoined ? 'reconnecting' : 'offline', failure: null };
    }
    const isFirstAttempt = !this.hasEverJoined && this.failedAttemptCount === 0;
    return { state: isFirstAttempt ? 'connecting' : 'reconnecting', failure };
  }

  private sendFrame(frame: ClientFrame): void {
    this.socket?.send(JSON.stringify(frame));
  }
}
