import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { computeMagneticHeadingDeg, type Vector } from './computeMagneticHeadingDeg';
import type { Heading } from './HeadingSource';

const UPDATE_INTERVAL_MS = 50;

/** Needs no permission. Returns the function that stops the sensors. */
export function watchMagnetometerHeading(onHeading: (heading: Heading) => void): () => void {
  // At rest, iOS reports gravity, and Android reports the force that opposes it.
  const sign = Platform.OS === 'ios' ? -1 : 1;
  let up: Vector = { x: 0, y: 0, z: 1 };

  Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  const accelerometerSubscription = Accelerometer.addListener(({ x, y, z }) => {
    up = { x: sign * x, y: sign * y, z: sign * z };
  });
  const magnetometerSubscription = Magnetometer.addListener((field) => {
    const headingDeg = computeMagneticHeadingDeg(field, up);
    if (headingDeg !== null) onHeading({ headingDeg, reference: 'magnetic', accuracyDeg: null });
  });

  return () => {
    accelerometerSubscription.remove();
    magnetometerSubscription.remove();
  };
}
