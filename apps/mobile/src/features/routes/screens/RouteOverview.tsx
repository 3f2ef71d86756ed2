import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../ServicesContext';
import { type Stat, StatGrid } from '../../../ui/StatGrid';
import { Text } from '../../../ui/Text';
import { DistanceChart } from '../../charts/DistanceChart';
import type { MapMarker } from '../../map/MapMarker';
import { TrackMap } from '../../map/TrackMap';
import { estimateToleranceM } from '../geometry/estimateToleranceM';
import type { RouteLocation, RouteVertex } from '../geometry/measureRoute';

interface RouteOverviewProps {
  vertices: readonly RouteVertex[];
  stats: readonly Stat[];
  /** Where the hiker is on the route. */
  location?: RouteLocation;
}

/** A route's map, figures and elevation profile. */
export function RouteOverview({ vertices, stats, location }: RouteOverviewProps): ReactElement {
  const { formatter } = useServices().settings;
  const toleranceM = estimateToleranceM(vertices.at(-1)?.progressM ?? 0, vertices.length);
  const samples = useMemo(
    () =>
      vertices.flatMap(({ altM, progressM, segmentIndex }) =>
        altM === null ? [] : { x: progressM, altM, segmentIndex },
      ),
    [vertices],
  );
  const markers = [
    ...listMarker('finish', vertices.at(-1)),
    ...listMarker('start', vertices[0]),
    ...listMarker('scrub', location),
  ];
  return (
    <>
      <TrackMap label="Map of the route" route={vertices} markers={markers} style={styles.map} />
      <StatGrid stats={stats} />
      {samples.length > 1 ? (
        <DistanceChart samples={samples} markerX={location?.progressM ?? null} height={160} />
      ) : (
        <Text variant="callout" color="secondaryText">
          This route has no altitudes, so the times leave out its climbs.
        </Text>
      )}
      {toleranceM > 0 && (
        <Text variant="callout" color="secondaryText">
          This route has few points, so the real trail is longer. The off-route alert allows{' '}
          {formatter.formatDistance(toleranceM)} more for its bends.
        </Text>
      )}
    </>
  );
}

function listMarker(kind: MapMarker['kind'], position: RouteLocation | undefined): MapMarker[] {
  return position ? [{ id: kind, kind, position }] : [];
}

const styles = StyleSheet.create({ map: { height: 200 } });
