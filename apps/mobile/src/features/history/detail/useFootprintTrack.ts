import { useServices } from '../../../ServicesContext';
import type { Footprint, TrackPoint } from '../../../storage/Footprint';
import { useObservedWhileVisible } from '../../../ui/useObservedWhileVisible';

interface FootprintTrack {
  footprint: Footprint;
  points: readonly TrackPoint[];
}

/** The calling observer renders for each new point only while its screen is visible. */
export function useFootprintTrack(footprintId: string): FootprintTrack | null {
  const { footprints } = useServices();
  return useObservedWhileVisible(() => {
    const footprint = footprints.findById(footprintId);
    return footprint && { footprint, points: footprints.getPoints(footprint.id) };
  });
}
