import type { Position } from '@hiking/tracker';
import { useState } from 'react';

import type { GeoBounds } from '../../platform/maps/GeoBounds';
import type { MapCamera, MapSize } from '../../platform/maps/TrackMapProps';
import { clampZoom, computeCenterDistancePt, panCamera } from './geometry/camera';
import { fitCamera } from './geometry/cameraBounds';

/** The lowest zoom at which the Topo layer has every trail and hut. */
const FOLLOW_ZOOM = 14;
/** Recentering from a wider view also zooms in. */
const MIN_RECENTER_ZOOM = 11;
const WORLD_CAMERA: MapCamera = { center: { lat: 25, lon: 0 }, zoom: 1, bearingDeg: 0 };

type CameraMode =
  | { type: 'following'; zoom: number; isHeadingUp: boolean }
  | { type: 'free'; camera: MapCamera; isHeadingUp: boolean };

interface CameraInputs {
  size: MapSize;
  position: Position | null;
  headingDeg: number | null;
  routeBounds: GeoBounds | null;
  /** Shown until there is a position. */
  fallbackBounds: GeoBounds | null;
}

export interface MapCameraControls {
  camera: MapCamera;
  isFollowing: boolean;
  isHeadingUp: boolean;
  /** Stops following the position. */
  moveCamera: (camera: MapCamera) => void;
  showBounds: (bounds: GeoBounds) => void;
  /** The offsets are fractions of the view. */
  panBy: (offsetX: number, offsetY: number) => void;
  zoomBy: (zoomDelta: number) => void;
  followPosition: () => void;
  toggleHeadingUp: () => void;
}

function getCamera(mode: CameraMode, inputs: CameraInputs): MapCamera {
  const { size, position, headingDeg, fallbackBounds } = inputs;
  if (mode.type === 'free') return mode.camera;
  if (!position) return fallbackBounds ? fitCamera(fallbackBounds, size) : WORLD_CAMERA;
  return {
    center: { lat: position.lat, lon: position.lon },
    zoom: mode.zoom,
    bearingDeg: mode.isHeadingUp ? (headingDeg ?? 0) : 0,
  };
}

/** The camera of the Map screen. It follows the position until the user moves the map. */
export function useMapCamera(inputs: CameraInputs): MapCameraControls {
  const { size, position, routeBounds } = inputs;
  const [mode, setMode] = useState<CameraMode>({
    type: 'following',
    zoom: FOLLOW_ZOOM,
    isHeadingUp: false,
  });
  const { isHeadingUp } = mode;
  const camera = getCamera(mode, inputs);
  const isFollowing = mode.type === 'following' && position !== null;
  const recenterZoom = camera.zoom < MIN_RECENTER_ZOOM ? FOLLOW_ZOOM : camera.zoom;

  function moveCamera(nextCamera: MapCamera): void {
    setMode({ type: 'free', camera: nextCamera, isHeadingUp });
  }

  function showBounds(bounds: GeoBounds): void {
    setMode({ type: 'free', camera: fitCamera(bounds, size), isHeadingUp: false });
  }

  function zoomBy(zoomDelta: number): void {
    const zoom = clampZoom(camera.zoom + zoomDelta);
    if (isFollowing) setMode({ type: 'following', zoom, isHeadingUp });
    else moveCamera({ ...camera, zoom });
  }

  function toggleHeadingUp(): void {
    if (mode.type === 'following') setMode({ ...mode, isHeadingUp: !isHeadingUp });
    else if (isHeadingUp)
      setMode({ type: 'free', camera: { ...camera, bearingDeg: 0 }, isHeadingUp: false });
    else setMode({ type: 'following', zoom: recenterZoom, isHeadingUp: true });
  }

  // A route that is chosen far from its start would otherwise lie outside the view.
  const [previousRouteBounds, setPreviousRouteBounds] = useState<GeoBounds | null>(null);
  if (routeBounds !== previousRouteBounds) {
    setPreviousRouteBounds(routeBounds);
    if (
      routeBounds &&
      position &&
      computeCenterDistancePt(fitCamera(routeBounds, size), position) > size.height
    ) {
      showBounds(routeBounds);
    }
  }

  return {
    camera,
    isFollowing,
    isHeadingUp,
    moveCamera,
    showBounds,
    panBy: (offsetX, offsetY) =>
      moveCamera(panCamera(camera, offsetX * size.width, offsetY * size.height)),
    zoomBy,
    followPosition: () => setMode({ type: 'following', zoom: recenterZoom, isHeadingUp }),
    toggleHeadingUp,
  };
}
