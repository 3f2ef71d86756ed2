import { useServices } from '../../ServicesContext';
import type { MapMarker } from '../map/MapMarker';
import { showMemberOnCompass } from './showMemberOnCompass';

/** The members that have a position. Call it in an observer component. */
export function useMemberMarkers(): MapMarker[] {
  const services = useServices();
  const roster = services.team.session?.roster;
  if (!roster) return [];

  return roster.members.flatMap((member) => {
    if (!member.position) return [];
    return {
      id: member.memberId,
      kind: 'member',
      position: member.position,
      label: roster.getLabel(member),
      isStale: !member.isInContact || member.hasLostFix,
      onPress: () => showMemberOnCompass(services, member.memberId),
    };
  });
}
