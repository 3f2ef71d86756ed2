import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GeoBounds } from '../../../platform/maps/GeoBounds';
import type { MapSize } from '../../../platform/maps/TrackMapProps';
import { IconButton } from '../../../ui/IconButton';
import { SPACING } from '../../../ui/theme';
import { getVisibleBounds } from '../geometry/cameraBounds';
import type { MapCameraControls } from '../useMapCamera';
import { CameraButtons } from './CameraButtons';
import { CenterCrosshair } from './CenterCrosshair';
import { ControlGroup } from './ControlGroup';
import { MapOptionsDialog } from './MapOptionsDialog';
import { NavigationButtons } from './NavigationButtons';
import { NorthArrowButton } from './NorthArrowButton';

/** The providers' terms require that their attribution at the bottom edge stays visible. */
const ATTRIBUTION_HEIGHT_PT = 36;

interface MapControlsProps {
  controls: MapCameraControls;
  size: MapSize;
  routeBounds: GeoBounds | null;
  trackBounds: GeoBounds | null;
  onMark: () => void;
}

/** The buttons above every layer. */
export function MapControls({
  controls,
  size,
  routeBounds,
  trackBounds,
  onMark,
}: MapControlsProps): ReactElement {
  const { camera, isHeadingUp, showBounds, toggleHeadingUp } = controls;
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const overviewBounds = routeBounds ?? trackBounds;
  return (
    <>
      <CenterCrosshair controls={controls} />
      <ControlGroup style={styles.topButtons}>
        <IconButton
          icon="layers-outline"
          label="Map layers"
          onPress={() => setAreOptionsOpen(true)}
        />
        <NorthArrowButton
          mapBearingDeg={camera.bearingDeg}
          isHeadingUp={isHeadingUp}
          onPress={toggleHeadingUp}
        />
        {overviewBounds && (
          <IconButton
            icon="scan-outline"
            label={routeBounds ? 'Show whole route' : 'Show whole track'}
            onPress={() => showBounds(overviewBounds)}
          />
        )}
      </ControlGroup>
      <View style={styles.bottomButtons}>
        <NavigationButtons onMark={onMark} />
        <CameraButtons controls={controls} />
      </View>
      {areOptionsOpen && (
        <MapOptionsDialog
          visibleBounds={getVisibleBounds(camera, size)}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  topButtons: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  bottomButtons: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: ATTRIBUTION_HEIGHT_PT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
