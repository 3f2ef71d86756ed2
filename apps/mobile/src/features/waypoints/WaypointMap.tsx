import { computeDistanceM, type Position } from '@hiking/tracker';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { buildLineGeometry } from '../map/geometry/buildLineGeometry';
import type { MapMarker } from '../map/MapMarker';
import { TrackMap } from '../map/TrackMap';

/** From farther away, a map that includes the hiker shows no detail around the waypoint. */
const MAX_FITTED_DISTANCE_M = 10_000;

interface WaypointMapProps {
  waypoint: Position;
  fix: Position | null;
}

/** The camera is fitted once, so that it does not move with every fix. */
export function WaypointMap({ waypoint, fix }: WaypointMapProps): ReactElement {
  const [bounds] = useState(() => {
    const isNearby = fix && computeDistanceM(fix, waypoint) <= MAX_FITTED_DISTANCE_M;
    return buildLineGeometry(isNearby ? [waypoint, fix] : [waypoint]).bounds ?? undefined;
  });
  const markers: MapMarker[] = [{ id: 'waypoint', kind: 'waypoint', position: waypoint }];
  if (fix) markers.push({ id: 'hiker', kind: 'scrub', position: fix, label: 'You' });
  return (
    <TrackMap label="Map of the waypoint" fitBounds={bounds} markers={markers} style={styles.map} />
  );
}

const styles = StyleSheet.create({ map: { height: 240 } });
