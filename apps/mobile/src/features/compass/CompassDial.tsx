import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../ui/ThemeContext';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { DialFace } from './DialFace';
import { getDialRadii } from './dialGeometry';
import { HeadingReadout } from './HeadingReadout';
import { TargetPointer } from './TargetPointer';
import { useDialHeading } from './useDialHeading';

const MIN_DIAMETER_PT = 232;
const MAX_DIAMETER_PT = 400;

interface CompassDialProps {
  targetBearingDeg: number | null;
}

/** Fills the free space of its parent. */
export const CompassDial = observer(function CompassDial({
  targetBearingDeg,
}: CompassDialProps): ReactElement {
  const { colors } = useTheme();
  const { size, onLayout } = useLayoutSize();
  const diameterPt = size ? Math.min(size.width, size.height, MAX_DIAMETER_PT) : MIN_DIAMETER_PT;
  const radii = getDialRadii(diameterPt);
  const headingDeg = useDialHeading();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-headingDeg.get()}deg` }],
  }));

  return (
    <View onLayout={onLayout} style={styles.container}>
      <View style={[styles.dial, { width: diameterPt, height: diameterPt }]}>
        <View
          style={[
            styles.indexLine,
            { height: radii.outer - radii.tickStart, backgroundColor: colors.text },
          ]}
        />
        <Animated.View aria-hidden testID="dial" style={[StyleSheet.absoluteFill, rotationStyle]}>
          <DialFace diameterPt={diameterPt} headingDeg={headingDeg} />
          {targetBearingDeg !== null && (
            <TargetPointer bearingDeg={targetBearingDeg} radii={radii} />
          )}
        </Animated.View>
        <HeadingReadout dialDiameterPt={diameterPt} targetBearingDeg={targetBearingDeg} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: MIN_DIAMETER_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Absolute, so that the diameter does not feed back into the measured size.
  dial: { position: 'absolute', overflow: 'hidden' },
  indexLine: { position: 'absolute', alignSelf: 'center', width: 4, borderRadius: 2 },
});
