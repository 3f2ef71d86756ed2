import { Canvas, Circle, LinearGradient, Path, Skia } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeContext';
import { buildChartGeometry } from './geometry/buildChartGeometry';
import type { ChartScale } from './geometry/ChartScale';
import type { ProfileSample } from './geometry/ProfileSample';

interface ProfileCanvasProps {
  samples: readonly ProfileSample[];
  scale: ChartScale;
}

/** Draws the profile over its parent. Cursors are separate views, so they rebuild no path. */
export const ProfileCanvas = memo(function ProfileCanvas({
  samples,
  scale,
}: ProfileCanvasProps): ReactElement {
  const { accent } = useTheme().colors;
  const { lineCommands, areaCommands, dots } = buildChartGeometry(samples, scale);
  const linePath = Skia.Path.MakeFromCmds(lineCommands);
  const areaPath = Skia.Path.MakeFromCmds(areaCommands);
  return (
    <Canvas style={styles.canvas}>
      {areaPath && (
        <Path path={areaPath}>
          <LinearGradient
            start={{ x: 0, y: 0 }}
            end={{ x: 0, y: scale.size.height }}
            colors={[applyOpacity(accent, 0.35), applyOpacity(accent, 0.02)]}
          />
        </Path>
      )}
      {linePath && (
        <Path
          path={linePath}
          color={accent}
          style="stroke"
          strokeWidth={2}
          strokeCap="round"
          strokeJoin="round"
        />
      )}
      {dots.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={3} color={accent} />
      ))}
    </Canvas>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
