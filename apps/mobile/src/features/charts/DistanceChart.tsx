import { observer } from 'mobx-react-lite';
import { useCallback, type ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { createDistanceTicks } from './axes/createDistanceTicks';
import { ChartCursor } from './ChartCursor';
import { ElevationChart } from './ElevationChart';
import { findNearestSampleIndex } from './geometry/findNearestSampleIndex';
import type { ProfileSample } from './geometry/ProfileSample';

interface DistanceChartProps {
  /** `x` is the distance from the start in meters. */
  samples: readonly ProfileSample[];
  /** The distance of the current position. */
  markerX: number | null;
  height?: number;
}

/** Altitude over distance, with a marker at the current position. */
export const DistanceChart = observer(function DistanceChart({
  samples,
  markerX,
  height = 180,
}: DistanceChartProps): ReactElement {
  const { formatter } = useServices().settings;
  const distanceM = samples.at(-1)?.x ?? 0;
  const createXTicks = useCallback(
    (minStepM: number) => createDistanceTicks(distanceM, minStepM, formatter),
    [distanceM, formatter],
  );
  const marker = markerX === null ? undefined : samples[findNearestSampleIndex(samples, markerX)];
  return (
    <ElevationChart
      samples={samples}
      createXTicks={createXTicks}
      extentDescription={`over ${formatter.formatDistance(distanceM)}`}
      style={{ height }}
      renderOverlay={(scale) =>
        marker && <ChartCursor scale={scale} sample={marker} color="info" />
      }
    />
  );
});
