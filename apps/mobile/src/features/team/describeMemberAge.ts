import { formatAge } from '../../ui/formatTime';
import type { TeamMember } from './TeamMember';

/** When the member was last seen and, if that differs, how old the position is. */
export function describeMemberAge(member: TeamMember): string {
  const { hasLostFix, isInContact, lastSeenAgeMs, position, positionAgeMs } = member;
  const lastSeen = `${isInContact ? 'Seen' : 'Last seen'} ${formatAge(lastSeenAgeMs)}`;
  if (!position) return `${lastSeen} · no position yet`;
  return hasLostFix ? `${lastSeen} · position from ${formatAge(positionAgeMs)}` : lastSeen;
}
