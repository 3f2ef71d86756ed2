import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type ColorName } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeContext';
import type { ChartScale } from './geometry/ChartScale';
import type { ProfileSample } from './geometry/ProfileSample';

const DOT_SIZE = 14;
const LINE_WIDTH = 1.5;

interface ChartCursorProps {
  scale: ChartScale;
  sample: ProfileSample;
  color?: ColorName;
}

/** A vertical line with a dot on the profile. */
export function ChartCursor({ scale, sample, color = 'text' }: ChartCursorProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[color];
  const top = scale.projectAltitude(sample.altM) - DOT_SIZE / 2;
  return (
    <View style={[styles.line, { left: scale.projectX(sample.x), backgroundColor }]}>
      <View style={[styles.dot, { top, backgroundColor, borderColor: colors.background }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: LINE_WIDTH,
    marginLeft: -LINE_WIDTH / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill, borderWidth: 2 },
});
