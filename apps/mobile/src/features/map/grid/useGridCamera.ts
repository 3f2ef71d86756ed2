import { useEffect } from 'react';
import {
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { computeTurnDeg } from '../../../platform/heading/angles';
import type { MapCamera, TrackMapProps } from '../../../platform/maps/TrackMapProps';
import { convertViewToPosition, panCamera, zoomCamera } from '../geometry/camera';

const TRANSITION = { duration: 300, easing: Easing.out(Easing.quad) };
/** After a pan, the map travels as far as it would in this time at the release velocity. */
const INERTIA_DURATION_S = 0.15;

interface GridCamera {
  animatedCamera: DerivedValue<MapCamera>;
  gesture: ComposedGesture;
}

function interpolateCamera(from: MapCamera, to: MapCamera, fraction: number): MapCamera {
  'worklet';
  if (fraction === 1) return to;
  return {
    center: {
      lat: from.center.lat + (to.center.lat - from.center.lat) * fraction,
      lon: from.center.lon + computeTurnDeg(from.center.lon, to.center.lon) * fraction,
    },
    zoom: from.zoom + (to.zoom - from.zoom) * fraction,
    bearingDeg: from.bearingDeg + computeTurnDeg(from.bearingDeg, to.bearingDeg) * fraction,
  };
}

/** The camera on the UI thread. It follows the `camera` prop and the gestures. */
export function useGridCamera(props: TrackMapProps): GridCamera {
  const { camera, size, isInteractive, onGestureStart, onCameraChange, onLongPress } = props;
  const startCamera = useSharedValue(camera);
  const endCamera = useSharedValue(camera);
  const progress = useSharedValue(1);
  const activeGestureCount = useSharedValue(0);
  const animatedCamera = useDerivedValue(() =>
    interpolateCamera(startCamera.get(), endCamera.get(), progress.get()),
  );

  const { zoom, bearingDeg } = camera;
  const { lat, lon } = camera.center;
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (activeGestureCount.get() > 0) return;
      startCamera.set(animatedCamera.get());
      endCamera.set({ center: { lat, lon }, zoom, bearingDeg });
      progress.set(0);
      progress.set(withTiming(1, TRANSITION));
    });
  }, [
    lat,
    lon,
    zoom,
    bearingDeg,
    activeGestureCount,
    animatedCamera,
    startCamera,
    endCamera,
    progress,
  ]);

  const beginGesture = (): void => {
    'worklet';
    if (activeGestureCount.get() === 0) endCamera.set(animatedCamera.get());
    progress.set(1);
    activeGestureCount.set(activeGestureCount.get() + 1);
    if (onGestureStart) scheduleOnRN(onGestureStart);
  };
  const endGesture = (finalCamera: MapCamera): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() === 0 && onCameraChange) scheduleOnRN(onCameraChange, finalCamera);
  };

  const pan = usePanGesture({
    testID: 'pan',
    enabled: isInteractive,
    averageTouches: true,
    onActivate: beginGesture,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      endCamera.set(panCamera(endCamera.get(), -changeX, -changeY));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      endGesture(
        panCamera(
          endCamera.get(),
          -velocityX * INERTIA_DURATION_S,
          -velocityY * INERTIA_DURATION_S,
        ),
      );
    },
  });
  const pinch = usePinchGesture({
    testID: 'pinch',
    enabled: isInteractive,
    onActivate: beginGesture,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const focalPoint = { x: focalX, y: focalY };
      endCamera.set(zoomCamera(endCamera.get(), size, Math.log2(scaleChange), focalPoint));
    },
    onDeactivate: () => {
      'worklet';
      endGesture(endCamera.get());
    },
  });
  const longPress = useLongPressGesture({
    testID: 'longPress',
    enabled: onLongPress !== undefined,
    onActivate: (point) => {
      'worklet';
      const position = convertViewToPosition(point, animatedCamera.get(), size);
      if (onLongPress && activeGestureCount.get() === 0) scheduleOnRN(onLongPress, position);
    },
  });

  return { animatedCamera, gesture: useSimultaneousGestures(pan, pinch, longPress) };
}
