import clamp from 'lodash/clamp';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/ThemeContext';
import type { ChartScale } from '../geometry/ChartScale';
import type { Tick } from './Tick';

export const AXIS_LABEL_WIDTH = 64;
export const AXIS_LABEL_HEIGHT = 20;

interface ChartAxesProps {
  scale: ChartScale;
  xTicks: readonly Tick[];
  altitudeTicks: readonly Tick[];
}

/** Large text shrinks to the label's width. The readout above the chart scales without limit. */
function AxisLabel({ text, style }: { text: string; style: TextStyle }): ReactElement {
  return (
    <Text
      variant="caption"
      color="secondaryText"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
      style={[styles.label, style]}
    >
      {text}
    </Text>
  );
}

/** Grid lines, with altitudes to the right of the plot and x labels below it. */
export const ChartAxes = memo(function ChartAxes({
  scale,
  xTicks,
  altitudeTicks,
}: ChartAxesProps): ReactElement {
  const backgroundColor = useTheme().colors.border;
  const { width, height } = scale.size;
  // A label at the left edge is shifted right to stay inside the chart, where it can reach the next.
  const visibleXTicks = xTicks.filter((_, index) => {
    const nextTick = xTicks[index + 1];
    return !nextTick || scale.projectX(nextTick.value) >= AXIS_LABEL_WIDTH * 1.4;
  });
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {altitudeTicks.map(({ value, label }) => (
        <View key={value} style={[styles.tick, { top: scale.projectAltitude(value) }]}>
          <View style={{ width, height: StyleSheet.hairlineWidth, backgroundColor }} />
          <AxisLabel text={label} style={{ left: width, top: -8, textAlign: 'right' }} />
        </View>
      ))}
      {visibleXTicks.map(({ value, label }) => {
        const left = scale.projectX(value);
        const isAtLeftEdge = left < AXIS_LABEL_WIDTH / 4;
        const labelStyle: TextStyle = {
          top: height + 2,
          left: -clamp(left, 0, AXIS_LABEL_WIDTH / 2),
          textAlign: isAtLeftEdge ? 'left' : 'center',
        };
        return (
          <View key={value} style={[styles.tick, { left }]}>
            <View style={{ width: StyleSheet.hairlineWidth, height, backgroundColor }} />
            <AxisLabel text={label} style={labelStyle} />
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  tick: { position: 'absolute', minWidth: AXIS_LABEL_WIDTH },
  label: { position: 'absolute', width: AXIS_LABEL_WIDTH, fontSize: 12 },
});
