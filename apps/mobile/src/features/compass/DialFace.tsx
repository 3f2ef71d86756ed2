import { Canvas, Path, Points, Skia } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getCardinalLabel } from '../../ui/formatBearing';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/ThemeContext';
import { buildTickLines, getDialPoint, getDialRadii, listBearingsDeg } from './dialGeometry';

const MINOR_TICK_STEP_DEG = 2;
const MAJOR_TICK_STEP_DEG = 30;
const LABEL_SIZE_PT = 40;

interface DialFaceProps {
  diameterPt: number;
  /** The labels rotate by it, against the dial, so that they stay upright. */
  headingDeg: SharedValue<number>;
}

export const DialFace = memo(function DialFace({
  diameterPt,
  headingDeg,
}: DialFaceProps): ReactElement {
  const { colors } = useTheme();
  const radii = getDialRadii(diameterPt);
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${headingDeg.get()}deg` }],
  }));
  const northTriangle = [
    { x: radii.outer, y: 0 },
    { x: radii.outer + 7, y: 11 },
    { x: radii.outer - 7, y: 11 },
  ];
  const cardinalStyle = { fontSize: diameterPt * 0.075, fontWeight: '600' } as const;
  const degreeStyle = { fontSize: Math.max(11, diameterPt * 0.04) };

  return (
    <>
      <Canvas style={{ width: diameterPt, height: diameterPt }}>
        <Points
          points={buildTickLines(radii, MINOR_TICK_STEP_DEG)}
          mode="lines"
          strokeWidth={1}
          color={colors.secondaryText}
          opacity={0.75}
        />
        <Points
          points={buildTickLines(radii, MAJOR_TICK_STEP_DEG)}
          mode="lines"
          strokeWidth={2.5}
          color={colors.text}
        />
        <Path path={Skia.Path.Polygon(northTriangle, true)} color={colors.accent} />
      </Canvas>
      {listBearingsDeg(MAJOR_TICK_STEP_DEG).map((bearingDeg) => {
        const { x, y } = getDialPoint(radii, bearingDeg, radii.label);
        return (
          <Animated.View key={bearingDeg} style={[styles.label, { left: x, top: y }, uprightStyle]}>
            {bearingDeg % 90 === 0 ? (
              <Text
                allowFontScaling={false}
                color={bearingDeg === 0 ? 'accent' : 'text'}
                style={cardinalStyle}
              >
                {getCardinalLabel(bearingDeg)}
              </Text>
            ) : (
              <Text allowFontScaling={false} color="secondaryText" style={degreeStyle}>
                {bearingDeg}
              </Text>
            )}
          </Animated.View>
        );
      })}
    </>
  );
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL_SIZE_PT,
    height: LABEL_SIZE_PT,
    margin: -LABEL_SIZE_PT / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
