import { useRef } from 'react';
import {
  ReduceMotion,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';

import { computeTurnDeg } from '../../platform/heading/angles';
import { useHeadingListener } from './useHeadingListener';

/** Critically damped. The rotation is the measurement, so Reduce Motion does not disable it. */
const SPRING = { mass: 1, stiffness: 400, damping: 40, reduceMotion: ReduceMotion.Never };

/**
 * The heading in degrees, animated on the UI thread without a React render. It is not wrapped to
 * [0, 360), so that each turn takes the shortest arc.
 */
export function useDialHeading(): SharedValue<number> {
  const animatedDeg = useSharedValue(0);
  const targetDeg = useRef(0);
  useHeadingListener((heading) => {
    targetDeg.current += computeTurnDeg(targetDeg.current, heading?.headingDeg ?? 0);
    animatedDeg.set(withSpring(targetDeg.current, SPRING));
  });
  return animatedDeg;
}
