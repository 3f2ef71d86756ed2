import { maxIndex } from 'd3-array';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../ServicesContext';
import type { Footprint, TrackPoint } from '../../storage/Footprint';
import { Figure } from '../../ui/Figure';
import { formatFloor } from '../../ui/formatFloor';
import { formatClockTime } from '../../ui/formatTime';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { ChartCursor } from './ChartCursor';
import { ChartGestureArea } from './ChartGestureArea';
import { createSliderProps } from './createSliderProps';
import { TimeChart } from './TimeChart';

interface ScrubChartProps {
  footprint: Footprint;
  points: readonly TrackPoint[];
  /** The point under the cursor. While it is null, the readout shows the peak. */
  scrubIndex: number | null;
  onScrub: (pointIndex: number) => void;
}

function describePoint(point: TrackPoint, utcOffsetMin: number, locale: string): string {
  const time = formatClockTime(point.t, utcOffsetMin, locale);
  return point.floor === null ? time : `${time} · Floor ${formatFloor(point.floor)}`;
}

/** A footprint's chart, with a readout of the time, altitude and floor under the finger. */
export const ScrubChart = observer(function ScrubChart({
  footprint,
  points,
  scrubIndex,
  onScrub,
}: ScrubChartProps): ReactElement {
  const { formatter } = useServices().settings;
  const peakIndex = useMemo(() => maxIndex(points, ({ altM }) => altM), [points]);
  const point = scrubIndex === null ? undefined : points[scrubIndex];
  const altitude = formatter.formatAltitude(point?.altM ?? footprint.peakM);
  const caption = point ? describePoint(point, footprint.utcOffsetMin, formatter.locale) : 'Peak';
  const sliderProps = createSliderProps({
    label: 'Position on the chart',
    valueText: `${caption}, ${altitude}`,
    sampleIndex: point?.pointIndex ?? peakIndex,
    sampleCount: points.length,
    onChange: onScrub,
  });

  return (
    <View style={styles.container}>
      <View accessible style={styles.readout}>
        <Figure value={altitude} />
        <Text variant="callout" color="secondaryText">
          {caption}
        </Text>
      </View>
      <TimeChart
        footprint={footprint}
        points={points}
        style={styles.chart}
        renderOverlay={(scale, samples) => {
          const sample = point && samples[point.pointIndex];
          return (
            <ChartGestureArea samples={samples} scale={scale} onStart={onScrub} onMove={onScrub}>
              <View {...sliderProps} style={StyleSheet.absoluteFill} />
              {sample && <ChartCursor scale={scale} sample={sample} />}
            </ChartGestureArea>
          );
        }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.md },
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  chart: { flexGrow: 1, minHeight: 180 },
});
