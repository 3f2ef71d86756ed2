import { compareStructural } from 'mobx';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { LonLat, MapCamera, TrackMapProps } from '../TrackMapProps';

export const CAMERA_TRANSITION_MS = 300;

/** A camera as both MapLibre libraries describe it. */
interface ViewState {
  center: LonLat;
  zoom: number;
  bearing: number;
}

interface MapLibreCamera {
  initialViewState: ViewState;
  /** MapLibre ignores camera commands until it has loaded a style. */
  handleLoad: () => void;
  handleMoveStart: (isGesture: boolean) => void;
  handleMoveEnd: (viewState: ViewState) => void;
}

/** Keeps MapLibre in step with the `camera` prop, and reports the user's gestures. */
export function useMapLibreCamera(
  { camera, onGestureStart, onCameraChange }: TrackMapProps,
  moveCamera: (viewState: ViewState) => void,
): MapLibreCamera {
  const [initialViewState] = useState(() => convertToViewState(camera));
  const [isLoaded, setIsLoaded] = useState(false);
  const renderedCamera = useRef(camera);
  // It outlasts a move end: Android also reports one for the animation that a gesture interrupts.
  const isMovedByUser = useRef(false);
  const moveToCamera = useEffectEvent(moveCamera);

  useEffect(() => {
    if (!isLoaded || compareStructural(camera, renderedCamera.current)) return;
    renderedCamera.current = camera;
    isMovedByUser.current = false;
    moveToCamera(convertToViewState(camera));
  }, [camera, isLoaded]);

  return {
    initialViewState,
    handleLoad: () => setIsLoaded(true),
    handleMoveStart(isGesture): void {
      if (!isGesture) return;
      isMovedByUser.current = true;
      onGestureStart?.();
    },
    handleMoveEnd({ center: [lon, lat], zoom, bearing }): void {
      if (!isMovedByUser.current) return;
      renderedCamera.current = { center: { lat, lon }, zoom, bearingDeg: bearing };
      onCameraChange?.(renderedCamera.current);
    },
  };
}

function convertToViewState({ center, zoom, bearingDeg }: MapCamera): ViewState {
  return { center: [center.lon, center.lat], zoom, bearing: bearingDeg };
}
