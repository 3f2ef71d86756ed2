import {
  type MemberIdentity,
  PUBLISH_INTERVAL_MS,
  type SharedPosition,
} from '@hiking/team-protocol';
import { action, computed, makeObservable, observable, observableRef } from 'mobx';

import type { SessionClock } from './SessionClock';

/** A position older than this is shown with its age. */
export const STALE_POSITION_AGE_MS = 60_000;

/** Another member of the room. Ages use this phone's clock only, because the member's can be off. */
export class TeamMember {
  readonly memberId: string;
  readonly displayName: string;
  /** Null until the member has had a fix. */
  position: SharedPosition | null = null;
  /** False while the member is greyed out. */
  isInContact = true;
  /** In session time. */
  lastSeenAt: number;

  private positionReceivedAt = 0;

  constructor(
    identity: MemberIdentity,
    private readonly clock: SessionClock,
  ) {
    this.memberId = identity.memberId;
    this.displayName = identity.displayName;
    this.lastSeenAt = clock.elapsedMs;
    makeObservable(this, {
      position: observableRef,
      isInContact: observable,
      lastSeenAt: observable,
      hasLostFix: computed,
      recordContact: action,
    });
  }

  get lastSeenAgeMs(): number {
    return this.clock.elapsedMs - this.lastSeenAt;
  }

  get positionAgeMs(): number {
    return this.clock.elapsedMs - this.positionReceivedAt + (this.position?.fixAgeMs ?? 0);
  }

  /** The position was already stale when the member was last seen. */
  get hasLostFix(): boolean {
    return this.positionAgeMs - this.lastSeenAgeMs > STALE_POSITION_AGE_MS;
  }

  recordContact(position: SharedPosition | null): void {
    this.lastSeenAt = this.clock.elapsedMs;
    this.isInContact = true;
    if (position && !this.isOutOfOrder(position)) {
      this.position = position;
      this.positionReceivedAt = this.clock.elapsedMs;
    }
  }

  /**
   * A member's previous connection can deliver its backlog after the new connection's first frame.
   * An earlier `t` that persists means that the member's clock stepped back, and is accepted.
   */
  private isOutOfOrder({ t }: SharedPosition): boolean {
    const isCurrent = this.clock.elapsedMs - this.positionReceivedAt <= PUBLISH_INTERVAL_MS;
    return this.position !== null && isCurrent && t < this.position.t;
  }
}
