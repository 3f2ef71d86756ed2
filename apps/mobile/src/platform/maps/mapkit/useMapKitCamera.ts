import { compareStructural } from 'mobx';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type MapView from 'react-native-maps';
import type { MapViewProps, Region } from 'react-native-maps';

import type { MapCamera, TrackMapProps } from '../TrackMapProps';
import {
  convertFromMapKitCamera,
  convertFromRegion,
  convertToMapKitCamera,
  convertToRegion,
} from './convertMapKitCamera';

const TRANSITION_DURATION_MS = 300;

/** Returns the `MapView` props that keep it in step with the `camera` prop and report gestures. */
export function useMapKitCamera(
  mapRef: RefObject<MapView | null>,
  { camera, size, onGestureStart, onCameraChange }: TrackMapProps,
): MapViewProps {
  const [initialRegion] = useState(() => convertToRegion(camera, size));
  // `initialRegion` overrides every move that is requested before the map is ready.
  const [isReady, setIsReady] = useState(false);
  const nativeCamera = useRef<MapCamera>({ ...camera, bearingDeg: 0 });
  const hasUnreportedGesture = useRef(false);

  useEffect(() => {
    if (!isReady || compareStructural(camera, nativeCamera.current)) return;
    nativeCamera.current = camera;
    hasUnreportedGesture.current = false;
    if (camera.bearingDeg === 0) {
      mapRef.current?.animateToRegion(convertToRegion(camera, size), TRANSITION_DURATION_MS);
    } else {
      mapRef.current?.animateCamera(convertToMapKitCamera(camera, size), {
        duration: TRANSITION_DURATION_MS,
      });
    }
  }, [camera, size, isReady, mapRef]);

  function handleGesture(): void {
    if (!hasUnreportedGesture.current) onGestureStart?.();
    hasUnreportedGesture.current = true;
  }

  async function reportGesture(region: Region): Promise<void> {
    if (!hasUnreportedGesture.current || !mapRef.current) return;
    hasUnreportedGesture.current = false;
    nativeCamera.current =
      camera.bearingDeg === 0
        ? convertFromRegion(region, size)
        : convertFromMapKitCamera(await mapRef.current.getCamera(), size);
    onCameraChange?.(nativeCamera.current);
  }

  return {
    initialRegion,
    onMapReady: () => setIsReady(true),
    onRegionChangeComplete: (region) => void reportGesture(region),
    // The `isGesture` flag of region events is always false with MapKit.
    onPanDrag: handleGesture,
    onDoublePress: handleGesture,
    onTouchStart: ({ nativeEvent }) => {
      if (nativeEvent.touches.length > 1) handleGesture();
    },
  };
}
