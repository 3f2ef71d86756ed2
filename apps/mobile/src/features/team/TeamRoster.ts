import type { MemberFrame, MemberIdentity } from '@hiking/team-protocol';
import { action, makeObservable, observableRef } from 'mobx';

import type { SessionClock } from './SessionClock';
import { TeamMember } from './TeamMember';

const CONTACT_TIMEOUT_MS = 2 * 60_000;
const REMOVAL_TIMEOUT_MS = 10 * 60_000;
const ID_SUFFIX_LENGTH = 4;

export type RosterChange = 'joined' | 'left' | 'contactLost' | 'contactRestored';

/** The other members of the room, in order of appearance. */
export class TeamRoster {
  members: readonly TeamMember[] = [];

  constructor(
    private readonly ownIdentity: MemberIdentity,
    private readonly clock: SessionClock,
    private readonly onChange: (change: RosterChange, member: TeamMember) => void,
  ) {
    makeObservable(this, { members: observableRef, applyFrame: action, expireMembers: action });
  }

  findMember(memberId: string): TeamMember | undefined {
    return this.members.find((member) => member.memberId === memberId);
  }

  /** `4 of 5 in contact`. Both numbers include the user. */
  formatHeadCount(): string {
    const inContactCount = this.members.filter((member) => member.isInContact).length;
    return `${inContactCount + 1} of ${this.members.length + 1} in contact`;
  }

  /** A name that several members use gets a suffix, which is the same on every phone. */
  getLabel({ memberId, displayName }: MemberIdentity): string {
    const isDuplicate = [this.ownIdentity, ...this.members].some(
      (other) =>
        other.memberId !== memberId &&
        other.displayName.toLowerCase() === displayName.toLowerCase(),
    );
    const suffix = memberId.slice(0, ID_SUFFIX_LENGTH).toUpperCase();
    return isDuplicate ? `${displayName} #${suffix}` : displayName;
  }

  applyFrame(frame: MemberFrame): void {
    const knownMember = this.findMember(frame.payload.memberId);
    if (frame.event === 'leave') {
      this.members = this.members.filter((member) => member !== knownMember);
      if (knownMember) this.onChange('left', knownMember);
      return;
    }

    const member = knownMember ?? new TeamMember(frame.payload, this.clock);
    const wasInContact = member.isInContact;
    member.recordContact(frame.event === 'pos' ? frame.payload : null);
    if (!knownMember) {
      this.members = [...this.members, member];
      this.onChange('joined', member);
    } else if (!wasInContact) {
      this.onChange('contactRestored', member);
    }
  }

  expireMembers(): void {
    for (const member of this.members) {
      if (member.isInContact && member.lastSeenAgeMs > CONTACT_TIMEOUT_MS) {
        member.isInContact = false;
        this.onChange('contactLost', member);
      }
      if (member.lastSeenAgeMs > REMOVAL_TIMEOUT_MS) {
        this.members = this.members.filter((other) => other !== member);
      }
    }
  }
}
