import type { AppServices } from '../../AppServices';
import { useServices } from '../../ServicesContext';
import { useObservedWhileVisible } from '../../ui/useObservedWhileVisible';
import type { MapMarker } from '../map/MapMarker';
import { showMemberOnCompass } from './showMemberOnCompass';

/** The members that have a position. Call it in an observer component. */
export function useMemberMarkers(): MapMarker[] {
  const services = useServices();
  return useObservedWhileVisible(() => createMemberMarkers(services));
}

function createMemberMarkers(services: AppServices): MapMarker[] {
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
