import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCoordinates } from '../../../ui/formatCoordinates';
import { Icon } from '../../../ui/Icon';
import type { MapCameraControls } from '../useMapCamera';

const SIZE_PT = 28;

const PAN_ACTIONS = [
  { name: 'panUp', label: 'Pan up', offsetX: 0, offsetY: -0.5 },
  { name: 'panDown', label: 'Pan down', offsetX: 0, offsetY: 0.5 },
  { name: 'panLeft', label: 'Pan left', offsetX: -0.5, offsetY: 0 },
  { name: 'panRight', label: 'Pan right', offsetX: 0.5, offsetY: 0 },
];

/** Shows the point that Mark saves, and offers the pan gesture as accessibility actions. */
export function CenterCrosshair({ controls }: { controls: MapCameraControls }): ReactElement {
  const { camera, isFollowing, panBy } = controls;
  return (
    <View
      accessible
      role="img"
      aria-label={`Map center: ${isFollowing ? 'your position' : formatCoordinates(camera.center)}`}
      accessibilityActions={PAN_ACTIONS.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const action = PAN_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
        if (action) panBy(action.offsetX, action.offsetY);
      }}
      style={styles.crosshair}
    >
      {!isFollowing && <Icon name="add-outline" size={SIZE_PT} color="secondaryText" />}
    </View>
  );
}

const styles = StyleSheet.create({
  crosshair: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: SIZE_PT,
    height: SIZE_PT,
    margin: -SIZE_PT / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
