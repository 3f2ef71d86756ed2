import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { RADIUS } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeContext';
import { getDialPoint, type DialRadii } from './dialGeometry';

const POINTER_SIZE_PT = 34;

interface TargetPointerProps {
  bearingDeg: number;
  radii: DialRadii;
}

/** An arrow on the ring of ticks that points outward, at the target. */
export function TargetPointer({ bearingDeg, radii }: TargetPointerProps): ReactElement {
  const { colors } = useTheme();
  const { x, y } = getDialPoint(radii, bearingDeg, (radii.tickStart + radii.tickEnd) / 2);
  const pointerStyle = {
    left: x,
    top: y,
    backgroundColor: colors.info,
    borderColor: colors.background,
    transform: [{ rotate: `${bearingDeg}deg` }],
  };
  return (
    <View style={[styles.pointer, pointerStyle]}>
      <Icon name="arrow-up" size={20} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  pointer: {
    position: 'absolute',
    width: POINTER_SIZE_PT,
    height: POINTER_SIZE_PT,
    margin: -POINTER_SIZE_PT / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
  },
});
