import type { MemberFrame, MemberIdentity, SharedPosition } from '@hiking/team-protocol';
import type { Fix } from '@hiking/tracker';
import { action, makeObservable, observableStruct } from 'mobx';

import type { CoreServices } from '../../CoreServices';
import type { TeamRelay, TeamRelayStatus } from '../../platform/team/TeamRelay';
import { PositionPublisher } from './PositionPublisher';
import { SessionClock } from './SessionClock';
import { TeamAnnouncer } from './TeamAnnouncer';
import { STALE_POSITION_AGE_MS, type TeamMember } from './TeamMember';
import { type RosterChange, TeamRoster } from './TeamRoster';

/** Members that appear this soon after the first connection were already in the room. */
const INITIAL_ROSTER_DURATION_MS = 2_000;

const CHANGE_DESCRIPTIONS: Record<RosterChange, string> = {
  joined: 'joined the team',
  left: 'left the team',
  contactLost: 'is out of contact',
  contactRestored: 'is back in contact',
};

export type TeamDependencies = Pick<CoreServices, 'platform' | 'time' | 'toasts' | 'tracking'>;

/** All team data from Join to Leave. It exists in memory only. */
export class TeamSession {
  status: TeamRelayStatus = { state: 'connecting', failure: null };
  readonly roster: TeamRoster;

  private readonly clock: SessionClock;
  private readonly publisher: PositionPublisher;
  private readonly announcer: TeamAnnouncer;
  /** A fix from long before the join can be the user's home, so it is never shared. */
  private readonly excludedFixTime: number | null;
  private firstConnectedAt = Infinity;

  constructor(
    private readonly dependencies: TeamDependencies,
    private readonly relay: TeamRelay,
    readonly roomCode: string,
    readonly identity: MemberIdentity,
  ) {
    const { lastFix } = dependencies.tracking;
    this.excludedFixTime =
      lastFix && this.getFixAgeMs(lastFix) > STALE_POSITION_AGE_MS ? lastFix.t : null;
    this.clock = new SessionClock(dependencies.platform.clock);
    this.publisher = new PositionPublisher(relay, this.clock, () => this.ownPosition);
    this.announcer = new TeamAnnouncer(dependencies);
    this.roster = new TeamRoster(identity, this.clock, (change, member) =>
      this.handleRosterChange(change, member),
    );
    makeObservable(this, {
      status: observableStruct,
      handleTick: action,
      handleFrame: action,
      handleStatus: action,
    });
  }

  /** The position that the others receive. It has passed the tracker's fix validation. */
  get ownPosition(): (SharedPosition & { fixAgeMs: number }) | null {
    const { lastFix, altM } = this.dependencies.tracking.snapshot;
    if (!lastFix || lastFix.t === this.excludedFixTime) return null;
    const { lat, lon, t, hAccM } = lastFix;
    return { lat, lon, altM, t, hAccM, fixAgeMs: this.getFixAgeMs(lastFix) };
  }

  open(): void {
    this.announcer.requestPermission();
    this.relay.join(this.roomCode, this.identity.memberId, this.identity.displayName);
  }

  close(): void {
    this.announcer.cancelNotifications();
    this.relay.leave();
  }

  handleTick(): void {
    this.clock.readClock();
    this.publisher.publishIfDue();
    this.roster.expireMembers();
  }

  handleFrame(frame: MemberFrame): void {
    this.clock.readClock();
    this.roster.applyFrame(frame);
  }

  handleStatus(status: TeamRelayStatus): void {
    this.clock.readClock();
    this.status = status;
    if (status.state === 'connected') {
      this.firstConnectedAt = Math.min(this.firstConnectedAt, this.clock.elapsedMs);
      this.publisher.publishNow();
    }
  }

  private getFixAgeMs(fix: Fix): number {
    return Math.max(0, this.dependencies.time.nowMs - fix.receivedAt);
  }

  private handleRosterChange(change: RosterChange, member: TeamMember): void {
    // The relay stores no position, so each member sends its own to a newcomer.
    if (change === 'joined' || change === 'contactRestored') this.publisher.requestPublish();
    if (this.clock.elapsedMs < this.firstConnectedAt + INITIAL_ROSTER_DURATION_MS) return;

    if (this.status.state === 'connected' || change !== 'contactLost') {
      const message = `${this.roster.getLabel(member)} ${CHANGE_DESCRIPTIONS[change]}`;
      this.announcer.announce(member.memberId, message);
    } else if (!this.roster.members.some(({ isInContact }) => isInContact)) {
      // The cause is this phone's connection, so one announcement covers all members.
      this.announcer.announce(this.identity.memberId, 'You are out of contact with the team');
    }
  }
}
