import { observer } from 'mobx-react-lite';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../ServicesContext';
import type { Footprint, TrackPoint } from '../../storage/Footprint';
import { formatClockTime } from '../../ui/formatTime';
import { applyOpacity, MIN_TARGET_SIZE, RADIUS } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeContext';
import { ChartGestureArea } from './ChartGestureArea';
import { createSliderProps } from './createSliderProps';
import type { ChartScale } from './geometry/ChartScale';
import type { TimeSample } from './geometry/createTimeProfile';
import { findNearestRangeEnd, moveRangeEnd, type PointRange, type RangeEnd } from './PointRange';
import { TimeChart } from './TimeChart';

const HANDLES = [
  { end: 'firstPointIndex', label: 'Start time' },
  { end: 'lastPointIndex', label: 'End time' },
] as const;

interface RangeChartProps {
  footprint: Footprint;
  points: readonly TrackPoint[];
  range: PointRange;
  onChange: (range: PointRange) => void;
}

/** A footprint's chart with two handles that select a time range. A touch moves the nearer one. */
export const RangeChart = observer(function RangeChart({
  footprint,
  points,
  range,
  onChange,
}: RangeChartProps): ReactElement {
  const { locale } = useServices().settings.formatter;
  const { colors } = useTheme();
  const draggedEnd = useRef<RangeEnd>('firstPointIndex');

  function moveDraggedEnd(pointIndex: number): void {
    onChange(moveRangeEnd(range, draggedEnd.current, pointIndex));
  }

  function renderOverlay(scale: ChartScale, samples: readonly TimeSample[]): ReactElement {
    function startDrag(pointIndex: number): void {
      draggedEnd.current = findNearestRangeEnd(range, samples, pointIndex);
      moveDraggedEnd(pointIndex);
    }

    return (
      <ChartGestureArea samples={samples} scale={scale} onStart={startDrag} onMove={moveDraggedEnd}>
        {HANDLES.map(({ end, label }) => {
          const sample = samples[range[end]];
          if (!sample) return null;
          const left = scale.projectX(sample.x);
          const sliderProps = createSliderProps({
            label,
            valueText: formatClockTime(sample.t, footprint.utcOffsetMin, locale),
            sampleIndex: range[end],
            sampleCount: samples.length,
            onChange: (pointIndex) => onChange(moveRangeEnd(range, end, pointIndex)),
          });
          return (
            <View key={end} style={styles.layer}>
              <View
                style={[
                  styles.excludedArea,
                  end === 'firstPointIndex' ? { width: left } : { left, right: 0 },
                  { backgroundColor: applyOpacity(colors.background, 0.7) },
                ]}
              />
              <View {...sliderProps} style={[styles.handle, { left }]}>
                <View style={[styles.handleLine, { backgroundColor: colors.text }]} />
                <View style={[styles.handleGrip, { backgroundColor: colors.text }]} />
              </View>
            </View>
          );
        })}
      </ChartGestureArea>
    );
  }

  return (
    <TimeChart
      footprint={footprint}
      points={points}
      style={styles.chart}
      renderOverlay={renderOverlay}
    />
  );
});

const styles = StyleSheet.create({
  chart: { height: 160 },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  excludedArea: { position: 'absolute', height: '100%' },
  handle: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: '100%',
    marginLeft: -MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleLine: { position: 'absolute', width: 2, height: '100%' },
  handleGrip: { width: 10, height: 40, borderRadius: RADIUS.pill },
});
