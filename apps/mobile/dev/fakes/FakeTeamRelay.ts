import {
  createPublishFrame,
  formatChannel,
  type MemberFrame,
  type SharedPosition,
} from '@hiking/team-protocol';
import { reaction } from 'mobx';

import type { DeviceState } from '../../src/platform/system/SystemServices';
import type { TeamRelay, TeamRelayStatus } from '../../src/platform/team/TeamRelay';
import type { FakeTeamHub, HubSubscriber } from './FakeTeamHub';

/** A client of a `FakeTeamHub`, connected whenever `deviceState.isOnline` is true. */
export class FakeTeamRelay implements TeamRelay {
  private subscriber: HubSubscriber | null = null;
  private isJoined = false;
  private hasEverJoined = false;
  private readonly messageListeners: ((frame: MemberFrame) => void)[] = [];
  private readonly statusListeners: ((status: TeamRelayStatus) => void)[] = [];

  constructor(
    private readonly hub: FakeTeamHub,
    private readonly deviceState: Pick<DeviceState, 'isOnline'>,
  ) {
    reaction(
      () => deviceState.isOnline,
      () => this.updateConnection(),
    );
  }

  join(roomCode: string, memberId: string, displayName: string): void {
    this.leave();
    this.subscriber = {
      channel: formatChannel(roomCode),
      identity: { memberId, displayName },
      onFrame: (frame): void => this.messageListeners.forEach((listener) => listener(frame)),
    };
    this.updateConnection();
  }

  publish(position: SharedPosition | null): void {
    if (!this.subscriber || !this.isJoined) return;
    const { channel, identity } = this.subscriber;
    this.hub.publishFrame(createPublishFrame(channel, identity, position));
  }

  leave(): void {
    if (!this.subscriber) return;
    const { channel, identity } = this.subscriber;
    if (this.isJoined) this.hub.publishFrame({ channel, event: 'leave', payload: identity });
    this.hub.removeSubscriber(this.subscriber);
    this.subscriber = null;
    this.isJoined = false;
    this.hasEverJoined = false;
  }

  onMessage(listener: (frame: MemberFrame) => void): void {
    this.messageListeners.push(listener);
  }

  onStatus(listener: (status: TeamRelayStatus) => void): void {
    this.statusListeners.push(listener);
  }

  private updateConnection(): void {
    if (!this.subscriber) return;
    const { isOnline } = this.deviceState;
    const failure = isOnline ? this.hub.refusalCode : null;
    this.isJoined = false;
    this.hub.removeSubscriber(this.subscriber);
    if (isOnline && !failure) {
      this.hub.addSubscriber(this.subscriber);
      this.isJoined = true;
      this.hasEverJoined = true;
    }
    const disconnectedState = isOnline || this.hasEverJoined ? 'reconnecting' : 'offline';
    const state = this.isJoined ? 'connected' : disconnectedState;
    for (const listener of this.statusListeners) listener({ state, failure });
  }
}
