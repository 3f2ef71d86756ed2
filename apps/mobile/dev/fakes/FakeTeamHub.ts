import {
  isMemberFrame,
  type MemberFrame,
  type MemberIdentity,
  parseRelayFrame,
  type RelayErrorCode,
} from '@hiking/team-protocol';

export interface HubSubscriber {
  channel: string;
  identity: MemberIdentity;
  onFrame(frame: MemberFrame): void;
}

/** An in-memory publish/subscribe hub with the channels and events of the relay. */
export class FakeTeamHub {
  /** While set, every join is refused with this code. */
  refusalCode: RelayErrorCode | null = null;

  private readonly subscribers = new Set<HubSubscriber>();

  addSubscriber(newcomer: HubSubscriber): void {
    const { channel } = newcomer;
    const members = this.listSubscribers(channel, newcomer.identity.memberId);
    this.subscribers.add(newcomer);
    for (const { identity } of members) {
      newcomer.onFrame({ channel, event: 'presence', payload: identity });
    }
    this.publishFrame({ channel, event: 'presence', payload: newcomer.identity });
  }

  removeSubscriber(subscriber: HubSubscriber): void {
    this.subscribers.delete(subscriber);
  }

  publishFrame(sentFrame: MemberFrame): void {
    const frame = parseRelayFrame(JSON.stringify(sentFrame));
    if (!frame || !isMemberFrame(frame)) return;
    for (const subscriber of this.listSubscribers(frame.channel, frame.payload.memberId)) {
      subscriber.onFrame(frame);
    }
  }

  private listSubscribers(channel: string, excludedMemberId: string): HubSubscriber[] {
    return [...this.subscribers].filter(
      (subscriber) =>
        subscriber.channel === channel && subscriber.identity.memberId !== excludedMemberId,
    );
  }
}
