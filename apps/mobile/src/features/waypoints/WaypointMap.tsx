import { computeDistanceM, type Position } from '@hiking/tracker';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { buildLineGeometry } from '../map/geometry/buildLineGeometry';
import type { MapMarker } from '../map/MapMarker';
import { TrackMap } from '../map/TrackMap';
import { padBounds } from '../offline-maps/regionGeometry';

/** From farther away, a map that includes the hiker shows no detail around the waypoint. */
const MAX_FITTED_DISTANCE_M = 10_000;
/** Keeps the label below the hiker's marker clear of the map attribution. */
const LABEL_MARGIN_FRACTION = 0.2;

interface WaypointMapProps {
  waypoint: Position;
  fix: Position | null;
}

/** The camera is fitted once, so that it does not move with every fix. */
export function WaypointMap({ waypoint, fix }: WaypointMapProps): ReactElement {
  const [fitBounds] = useState(() => {
    const isNearby = fix && computeDistanceM(fix, waypoint) <= MAX_FITTED_DISTANCE_M;
    const { bounds } = buildLineGeometry(isNearby ? [waypoint, fix] : [waypoint]);
    const marginM = isNearby ? computeDistanceM(fix, waypoint) * LABEL_MARGIN_FRACTION : 0;
    return bounds ? padBounds(bounds, marginM) : undefined;
  });
  const markers: MapMarker[] = [{ id: 'waypoint', kind: 'waypoint', position: waypoint }];
  if (fix) markers.push({ id: 'hiker', kind: 'scrub', position: fix, label: 'You' });
  return (
    <TrackMap
      label="Map of the waypoint"
      fitBounds={fitBounds}
      markers={markers}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { height: 240 } });
