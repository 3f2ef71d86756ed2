import type { LocationHeadingObject } from 'expo-location';

import { normalizeAngleDeg } from './angles';
import type { Heading } from './HeadingSource';

/** Other negative values are valid: Android adds the declination without wrapping the sum. */
const TRUE_HEADING_UNAVAILABLE = -1;

/** `accuracy` is a level from 0 to 3. These are the upper bounds of the levels on iOS. */
const ACCURACY_DEG_BY_LEVEL = [null, 50, 35, 20];

export function convertOsHeading({
  trueHeading,
  magHeading,
  accuracy,
}: LocationHeadingObject): Heading {
  const hasTrueHeading = trueHeading !== TRUE_HEADING_UNAVAILABLE;
  return {
    headingDeg: normalizeAngleDeg(hasTrueHeading ? trueHeading : magHeading),
    reference: hasTrueHeading ? 'true' : 'magnetic',
    accuracyDeg: ACCURACY_DEG_BY_LEVEL[accuracy] ?? null,
  };
}
