import { router } from 'expo-router';
import { useMemo } from 'react';

import { useServices } from '../../ServicesContext';
import type { MapMarker } from '../map/MapMarker';

/** The calling component must be an observer. */
export function useWaypointMarkers(): MapMarker[] {
  const { mapWaypoints } = useServices().waypoints;
  return useMemo(
    () =>
      mapWaypoints.map((waypoint) => ({
        id: waypoint.id,
        kind: 'waypoint',
        position: waypoint,
        label: waypoint.name,
        onPress: () => router.push(`/waypoints/${waypoint.id}`),
      })),
    [mapWaypoints],
  );
}
