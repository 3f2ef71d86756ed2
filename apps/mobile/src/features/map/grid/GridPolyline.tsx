import { Group, Path, Skia } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { RADIANS_PER_DEGREE } from '../../../platform/maps/mercator';
import type { MapCamera, MapLine, MapSize } from '../../../platform/maps/TrackMapProps';
import { convertWorldToView } from '../geometry/camera';
import { projectLine } from '../geometry/projectLine';

interface GridPolylineProps {
  line: MapLine;
  /** The integer zoom at which the paths are built. Camera movement only transforms them. */
  zoomLevel: number;
  camera: DerivedValue<MapCamera>;
  size: MapSize;
}

export function GridPolyline({ line, zoomLevel, camera, size }: GridPolylineProps): ReactElement {
  const { segments, color, widthPt } = line;
  const { origin, chunks } = useMemo(() => projectLine(segments, zoomLevel), [segments, zoomLevel]);
  const paths = useMemo(
    () => chunks.map((chunk, index) => <Path key={index} path={Skia.Path.Polygon(chunk, false)} />),
    [chunks],
  );

  const scale = useDerivedValue(() => 2 ** (camera.get().zoom - zoomLevel));
  const strokeWidth = useDerivedValue(() => widthPt / scale.get());
  const transform = useDerivedValue(() => {
    const { x, y } = convertWorldToView(origin, camera.get(), size);
    const rotate = -camera.get().bearingDeg * RADIANS_PER_DEGREE;
    return [{ translateX: x }, { translateY: y }, { rotate }, { scale: scale.get() }];
  });

  return (
    <Group
      transform={transform}
      color={color}
      style="stroke"
      strokeWidth={strokeWidth}
      strokeCap="round"
      strokeJoin="round"
    >
      {paths}
    </Group>
  );
}
