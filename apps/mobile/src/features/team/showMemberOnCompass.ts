import { router } from 'expo-router';

import type { AppServices } from '../../AppServices';
import { describeMemberAge } from './describeMemberAge';

/** The compass follows the member until the member or the session is gone. */
export function showMemberOnCompass({ compass, team }: AppServices, memberId: string): void {
  compass.selectTarget(() => {
    const roster = team.session?.roster;
    const member = roster?.findMember(memberId);
    if (!roster || !member?.position) return null;
    const name = roster.getLabel(member);
    return { kind: 'member', name, position: member.position, note: describeMemberAge(member) };
  });
  router.navigate('/compass');
}
