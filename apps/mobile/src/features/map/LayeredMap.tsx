import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrackMapProps } from '../../platform/maps/TrackMapProps';
import { useServices } from '../../ServicesContext';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeContext';
import { TopoAttribution } from '../offline-maps/TopoAttribution';
import { TopoMap } from '../offline-maps/TopoMap';
import { createAnnotations, type MapPosition } from './annotations/createAnnotations';
import { OfflineLabel } from './controls/OfflineLabel';
import { ScaleBar } from './controls/ScaleBar';
import { GridMap } from './grid/GridMap';
import type { MapMarker } from './MapMarker';
import { useMapLayer } from './useMapLayer';

interface LayeredMapProps extends Omit<TrackMapProps, 'accuracyCircle' | 'annotations'> {
  position: MapPosition | null;
  markers: readonly MapMarker[];
  /** Shown below the scale bar and the "Map offline" label. */
  notices?: ReactNode;
}

/** Draws the best available layer with its scale bar, attribution and "Map offline" label. */
export const LayeredMap = observer(function LayeredMap({
  position,
  markers,
  notices,
  ...props
}: LayeredMapProps): ReactElement {
  const { camera, size, isInteractive } = props;
  const { colors, isDark } = useTheme();
  const { StandardMap } = useServices().platform.mapRenderers;
  const { layer, usesFiles, fileCoverage, isOffline, offlineAction } = useMapLayer(camera, size);

  const rendererProps: TrackMapProps = {
    ...props,
    annotations: createAnnotations(position, markers, camera.bearingDeg),
    accuracyCircle: position && {
      center: position,
      radiusM: position.hAccM,
      color: position.isStale ? colors.secondaryText : colors.info,
      opacity: 0.2,
    },
  };

  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.renderer, !isInteractive && styles.inert]}>
        {layer === 'standard' && StandardMap && <StandardMap {...rendererProps} isDark={isDark} />}
        {layer === 'topo' && (
          <TopoMap {...rendererProps} fileCoverage={usesFiles ? fileCoverage : null} />
        )}
        {layer === 'grid' && <GridMap {...rendererProps} />}
      </View>
      <View style={[styles.labels, isInteractive ? styles.labelColumn : styles.labelRow]}>
        <ScaleBar camera={camera} />
        {isOffline && <OfflineLabel action={offlineAction} />}
        {notices}
      </View>
      {layer === 'topo' && (
        <View style={styles.attribution}>
          <TopoAttribution />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  // MapLibre does not clip its markers on Android.
  renderer: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  labels: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  // The Map screen has a column of buttons on the right.
  labelColumn: { right: MIN_TARGET_SIZE + SPACING.xl },
  labelRow: { right: SPACING.sm, flexDirection: 'row', justifyContent: 'space-between' },
  attribution: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
});
