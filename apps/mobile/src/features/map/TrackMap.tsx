import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { GeoBounds } from '../../platform/maps/GeoBounds';
import { RADIUS } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeContext';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { fitCamera } from './geometry/cameraBounds';
import { LayeredMap } from './LayeredMap';
import type { MapMarker } from './MapMarker';
import { useMapLines, type LineSources } from './useMapLines';

interface EmbeddedMapProps extends LineSources {
  /** The accessible name. */
  label: string;
  markers?: readonly MapMarker[];
  /** Defaults to the bounds of `track`, or else of `route`. */
  fitBounds?: GeoBounds;
  style?: StyleProp<ViewStyle>;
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
          camera={fitCamera(bounds, size)}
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
