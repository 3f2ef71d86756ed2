import { Circle } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { getMetersPerPt, projectPosition } from '../../../platform/maps/mercator';
import type { AccuracyCircle, MapCamera, MapSize } from '../../../platform/maps/TrackMapProps';
import { convertWorldToView } from '../geometry/camera';

interface GridAccuracyCircleProps {
  circle: AccuracyCircle;
  camera: DerivedValue<MapCamera>;
  size: MapSize;
}

export function GridAccuracyCircle({
  circle,
  camera,
  size,
}: GridAccuracyCircleProps): ReactElement {
  const { radiusM, color, opacity } = circle;
  const { lat, lon } = circle.center;
  const center = useDerivedValue(() =>
    convertWorldToView(projectPosition(lat, lon), camera.get(), size),
  );
  const radiusPt = useDerivedValue(() => radiusM / getMetersPerPt(lat, camera.get().zoom));
  return <Circle c={center} r={radiusPt} color={color} opacity={opacity} />;
}
