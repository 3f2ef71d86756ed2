import { Canvas, Points } from '@shopify/react-native-skia';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import type { TrackMapProps } from '../../../platform/maps/TrackMapProps';
import { useServices } from '../../../ServicesContext';
import { useTheme } from '../../../ui/ThemeContext';
import { buildGridLines } from '../geometry/buildGridLines';
import { GridAccuracyCircle } from './GridAccuracyCircle';
import { GridAnnotation } from './GridAnnotation';
import { GridPolyline } from './GridPolyline';
import { useGridCamera } from './useGridCamera';

/** The renderer that needs no tiles. One cell is as wide as the scale bar. */
export const GridMap = observer(function GridMap(props: TrackMapProps): ReactElement {
  const { size, lines, accuracyCircle, annotations } = props;
  const { colors } = useTheme();
  const { shortUnit, longUnit } = useServices().settings.formatter;
  const { animatedCamera, gesture } = useGridCamera(props);
  const gridLines = useDerivedValue(() =>
    buildGridLines(animatedCamera.get(), size, { shortUnit, longUnit }),
  );
  const viewport = { camera: animatedCamera, size };
  const zoomLevel = Math.ceil(props.camera.zoom);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.map, { backgroundColor: colors.background }]}>
        <Canvas style={size}>
          <Points
            points={gridLines}
            mode="lines"
            color={colors.border}
            style="stroke"
            strokeWidth={0.75}
          />
          {accuracyCircle && <GridAccuracyCircle circle={accuracyCircle} {...viewport} />}
          {lines.map((line) => (
            <GridPolyline key={line.id} line={line} zoomLevel={zoomLevel} {...viewport} />
          ))}
        </Canvas>
        {annotations.map((annotation) => (
          <GridAnnotation key={annotation.id} annotation={annotation} {...viewport} />
        ))}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
