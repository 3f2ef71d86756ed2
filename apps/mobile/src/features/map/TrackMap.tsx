import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { GeoBounds } from '../../platform/maps/GeoBounds';
import type { MapCamera, MapSize } from '../../platform/maps/TrackMapProps';
import { RADIUS } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeContext';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { panCamera } from './geometry/camera';
import { fitCamera } from './geometry/cameraBounds';
import { LayeredMap } from './LayeredMap';
import type { MapMarker } from './MapMarker';
import { useMapLines, type LineSources } from './useMapLines';

const SCALE_BAR_HEIGHT_PT = 28;
const ATTRIBUTION_HEIGHT_PT = 12;

interface EmbeddedMapProps extends LineSources {
  /** The accessible name. */
  label: string;
  markers?: readonly MapMarker[];
  /** Defaults to the bounds of `track`, or else of `route`. */
  fitBounds?: GeoBounds;
  style?: StyleProp<ViewStyle>;
}

function fitBetweenLabels(bounds: GeoBounds, { width, height }: MapSize): MapCamera {
  const freeHeight = Math.max(1, height - SCALE_BAR_HEIGHT_PT - ATTRIBUTION_HEIGHT_PT);
  const camera = fitCamera(bounds, { width, height: freeHeight });
  return panCamera(camera, 0, (ATTRIBUTION_HEIGHT_PT - SCALE_BAR_HEIGHT_PT) / 2);
}

/** A non-interactive map for embedding in a screen, fitted to its content. */
export function TrackMap({
  label,
  markers = [],
  fitBounds,
  style,
  ...lineSources
}: EmbeddedMapProps): ReactElement {
  const { colors } = useTheme();
  const { size, onLayout } = useLayoutSize();
  const { lines, trackBounds, routeBounds } = useMapLines(lineSources);
  const bounds = fitBounds ?? trackBounds ?? routeBounds;
  return (
    <View style={[styles.frame, { borderColor: colors.border }, style]}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={onLayout}
        style={StyleSheet.absoluteFill}
      />
      {size && bounds && (
        <LayeredMap
          size={size}
          camera={fitBetweenLabels(bounds, size)}
          lines={lines}
          markers={markers}
          position={null}
          isInteractive={false}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.surface, borderWidth: 1, overflow: 'hidden' },
});
