import type { Position } from '@hiking/tracker';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';

import type { MapSize } from '../../platform/maps/TrackMapProps';
import { useServices } from '../../ServicesContext';
import { useObservedWhileVisible } from '../../ui/useObservedWhileVisible';
import { useCoarseHeadingDeg } from '../compass/useCoarseHeadingDeg';
import { useDisplayedFix } from '../safety/position/useDisplayedFix';
import { useMemberMarkers } from '../team/useMemberMarkers';
import { MarkWaypointDialog } from '../waypoints/MarkWaypointDialog';
import { useWaypointMarkers } from '../waypoints/useWaypointMarkers';
import { MapControls } from './controls/MapControls';
import { PositionNotice } from './controls/PositionNotice';
import { LayeredMap } from './LayeredMap';
import type { MapMarker } from './MapMarker';
import { useMapCamera } from './useMapCamera';
import { useMapLines } from './useMapLines';

interface NewWaypoint {
  position: Position;
  altM: number | null;
}

/** Today's track, the followed route, the waypoints, the team and the current position. */
export const LiveMap = observer(function LiveMap({ size }: { size: MapSize }): ReactElement {
  const { navigation, offlineMaps, tracking } = useServices();
  const [newWaypoint, setNewWaypoint] = useState<NewWaypoint | null>(null);
  const fix = useDisplayedFix();
  const headingDeg = useCoarseHeadingDeg();

  const track = useObservedWhileVisible(() => tracking.todayPoints);
  const route = navigation.routePoints;
  const outlines = offlineMaps.readyRegionBounds;
  const { lines, trackBounds, routeBounds } = useMapLines({ track, route, outlines });

  const markers: MapMarker[] = [...useWaypointMarkers(), ...useMemberMarkers()];
  const routeEnd = route?.at(-1);
  if (routeEnd) markers.unshift({ id: 'route', kind: 'finish', position: routeEnd });

  const fallbackBounds = trackBounds ?? routeBounds ?? outlines[0] ?? null;
  const controls = useMapCamera({ size, position: fix, headingDeg, routeBounds, fallbackBounds });
  const { camera, isFollowing, moveCamera } = controls;

  function markCenter(): void {
    const isAtHiker = isFollowing && !fix?.isStale;
    setNewWaypoint({ position: camera.center, altM: isAtHiker ? tracking.snapshot.altM : null });
  }

  return (
    <>
      <LayeredMap
        isInteractive
        size={size}
        camera={camera}
        lines={lines}
        markers={markers}
        position={fix && { ...fix, headingDeg }}
        notices={<PositionNotice fix={fix} />}
        onGestureStart={() => moveCamera(camera)}
        onCameraChange={moveCamera}
        onLongPress={(position) => setNewWaypoint({ position, altM: null })}
      />
      <MapControls
        controls={controls}
        size={size}
        routeBounds={routeBounds}
        trackBounds={trackBounds}
        onMark={markCenter}
      />
      {newWaypoint && <MarkWaypointDialog {...newWaypoint} onClose={() => setNewWaypoint(null)} />}
    </>
  );
});
