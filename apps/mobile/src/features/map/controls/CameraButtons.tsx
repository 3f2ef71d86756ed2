import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../ui/IconButton';
import { SPACING } from '../../../ui/theme';
import type { MapCameraControls } from '../useMapCamera';
import { ControlGroup } from './ControlGroup';

export function CameraButtons({ controls }: { controls: MapCameraControls }): ReactElement {
  const { isFollowing, zoomBy, followPosition } = controls;
  return (
    <View style={styles.column}>
      <ControlGroup>
        <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(1)} />
        <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(-1)} />
      </ControlGroup>
      <ControlGroup>
        <IconButton
          icon={isFollowing ? 'navigate' : 'navigate-outline'}
          color={isFollowing ? 'info' : 'accent'}
          label="Recenter"
          onPress={followPosition}
        />
      </ControlGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
});
