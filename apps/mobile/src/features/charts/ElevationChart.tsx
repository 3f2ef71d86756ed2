import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../../ServicesContext';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { AXIS_LABEL_HEIGHT, AXIS_LABEL_WIDTH, ChartAxes } from './axes/ChartAxes';
import { createAltitudeTicks } from './axes/createAltitudeTicks';
import type { Tick } from './axes/Tick';
import { ChartScale } from './geometry/ChartScale';
import { computeProfileBounds } from './geometry/computeProfileBounds';
import type { ProfileSample } from './geometry/ProfileSample';
import { ProfileCanvas } from './ProfileCanvas';

interface ElevationChartProps {
  samples: readonly ProfileSample[];
  /** Returns ticks at least `minStep` apart. A new function or `samples` rebuilds the paths. */
  createXTicks: (minStep: number) => Tick[];
  /** The extent of the x axis for the spoken summary, such as `over 12.5 km`. */
  extentDescription: string;
  /** Must give the chart a height. */
  style: StyleProp<ViewStyle>;
  /** Renders cursors and gesture areas over the plot. */
  renderOverlay: (scale: ChartScale) => ReactNode;
}

/** An elevation profile with labelled axes and a spoken summary. */
export const ElevationChart = observer(function ElevationChart({
  samples,
  createXTicks,
  extentDescription,
  style,
  renderOverlay,
}: ElevationChartProps): ReactElement {
  const { formatter } = useServices().settings;
  const { size, onLayout } = useLayoutSize();
  const bounds = useMemo(() => computeProfileBounds(samples), [samples]);
  const axes = useMemo(() => {
    if (!size) return null;
    const altitudeTicks = createAltitudeTicks(bounds, formatter);
    const altitudesM = altitudeTicks.map(({ value }) => value);
    const scale = new ChartScale(
      { ...bounds, minAltM: Math.min(...altitudesM), maxAltM: Math.max(...altitudesM) },
      size,
    );
    const xTicks = createXTicks(scale.unprojectX(AXIS_LABEL_WIDTH) - scale.unprojectX(0));
    return { scale, altitudeTicks, xTicks };
  }, [bounds, createXTicks, formatter, size]);

  const lowest = formatter.formatAltitude(bounds.minAltM);
  const highest = formatter.formatAltitude(bounds.maxAltM);
  return (
    <View style={[styles.chart, style]}>
      <View style={styles.plot}>
        <View
          accessible
          role="img"
          aria-label={`Elevation chart ${extentDescription}, between ${lowest} and ${highest}`}
          onLayout={onLayout}
          style={styles.plot}
        >
          {axes && <ChartAxes {...axes} />}
          {axes && <ProfileCanvas samples={samples} scale={axes.scale} />}
        </View>
        {axes && renderOverlay(axes.scale)}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { paddingRight: AXIS_LABEL_WIDTH, paddingBottom: AXIS_LABEL_HEIGHT },
  plot: { flex: 1 },
});
