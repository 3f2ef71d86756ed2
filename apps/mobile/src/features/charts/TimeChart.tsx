import { observer } from 'mobx-react-lite';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '../../ServicesContext';
import type { Footprint, TrackPoint } from '../../storage/Footprint';
import { formatClockTime } from '../../ui/formatTime';
import { createTimeTicks } from './axes/createTimeTicks';
import { ElevationChart } from './ElevationChart';
import type { ChartScale } from './geometry/ChartScale';
import { createTimeProfile, type TimeSample } from './geometry/createTimeProfile';

interface TimeChartProps {
  footprint: Footprint;
  points: readonly TrackPoint[];
  style: StyleProp<ViewStyle>;
  /** `samples` has one entry per point. */
  renderOverlay: (scale: ChartScale, samples: readonly TimeSample[]) => ReactNode;
}

/** A footprint's altitude over the time of day where it was recorded. */
export const TimeChart = observer(function TimeChart({
  footprint: { startedAt, endedAt, utcOffsetMin },
  points,
  style,
  renderOverlay,
}: TimeChartProps): ReactElement {
  const { locale } = useServices().settings.formatter;
  const samples = useMemo(() => createTimeProfile(points), [points]);
  const createXTicks = useCallback(
    (minStepMs: number) => createTimeTicks(samples, minStepMs, utcOffsetMin, locale),
    [samples, utcOffsetMin, locale],
  );
  const timeRange = useMemo(
    () => [startedAt, endedAt].map((t) => formatClockTime(t, utcOffsetMin, locale)).join(' to '),
    [startedAt, endedAt, utcOffsetMin, locale],
  );
  return (
    <ElevationChart
      samples={samples}
      createXTicks={createXTicks}
      extentDescription={`from ${timeRange}`}
      style={style}
      renderOverlay={(scale) => renderOverlay(scale, samples)}
    />
  );
});
