import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { projectPosition } from '../../../platform/maps/mercator';
import type { MapAnnotation, MapCamera, MapSize } from '../../../platform/maps/TrackMapProps';
import { Touchable } from '../../../ui/Touchable';
import { convertWorldToView } from '../geometry/camera';

/** Larger than every annotation, so that flexbox can center it without a measurement. */
const FRAME_SIZE_PT = 200;

interface GridAnnotationProps {
  annotation: MapAnnotation;
  camera: DerivedValue<MapCamera>;
  size: MapSize;
}

export function GridAnnotation({ annotation, camera, size }: GridAnnotationProps): ReactElement {
  const { view, label, onPress } = annotation;
  const { lat, lon } = annotation.position;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = convertWorldToView(projectPosition(lat, lon), camera.get(), size);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[styles.frame, styles.centered, positionStyle]}>
      {onPress ? (
        <Touchable label={label} onPress={() => onPress()} style={styles.centered}>
          {view}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={label}>
          {view}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: -FRAME_SIZE_PT / 2,
    top: -FRAME_SIZE_PT / 2,
    width: FRAME_SIZE_PT,
    height: FRAME_SIZE_PT,
    pointerEvents: 'box-none',
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
