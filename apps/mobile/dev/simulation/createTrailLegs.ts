import { type Leg, offsetPosition, type PathPoint, Random } from '@hiking/simulator';
import { computeBearingDeg, computeDistanceM } from '@hiking/tracker';

import { type Itinerary, LANDMARKS } from './landmarks';

/** Distance between two trail points, measured along the straight line between the landmarks. */
const POINT_SPACING_M = 25;
const MAX_TRAIL_GRADE = 0.22;
const LANDMARK_REST_S = 240;

/** Returns a smooth random curve over [0, 1] that is 0 at both ends and lies within ±`amplitude`. */
function drawCurve(random: Random, amplitude: number): (fraction: number) => number {
  const harmonics = [1, 2, 3, 5, 8, 13].map((order) => ({
    order,
    weight: (amplitude * random.drawUniform(-0.4, 0.4)) / order,
  }));
  return (fraction) =>
    harmonics.reduce(
      (sum, { order, weight }) => sum + weight * Math.sin(Math.PI * order * fraction),
      0,
    );
}

/** A curving trail, with switchbacks where the straight line would be too steep. */
function createTrailPoints(from: PathPoint, to: PathPoint, random: Random): PathPoint[] {
  const distanceM = computeDistanceM(from, to);
  const climbM = to.altM - from.altM;
  const sidewaysRad = ((computeBearingDeg(from, to) + 90) * Math.PI) / 180;
  const getCurveOffsetM = drawCurve(random, 0.4 * distanceM);
  const getHillHeightM = drawCurve(random, 0.25 * Math.abs(climbM));
  const stretchFactor = Math.max(1, Math.abs(climbM) / distanceM / MAX_TRAIL_GRADE);
  const switchbackWidthM = POINT_SPACING_M * Math.sqrt(stretchFactor ** 2 - 1);
  const pointCount = Math.ceil(distanceM / POINT_SPACING_M);

  const innerPoints = Array.from({ length: pointCount - 1 }, (_, index) => {
    const fraction = (index + 1) / pointCount;
    const offsetM = getCurveOffsetM(fraction) + 1.5 * switchbackWidthM * Math.sin(index);
    const linePosition = {
      lat: from.lat + (to.lat - from.lat) * fraction,
      lon: from.lon + (to.lon - from.lon) * fraction,
    };
    return {
      ...offsetPosition(
        linePosition,
        offsetM * Math.sin(sidewaysRad),
        offsetM * Math.cos(sidewaysRad),
      ),
      altM: from.altM + climbM * fraction + getHillHeightM(fraction),
    };
  });
  return [...innerPoints, to];
}

/** Walks an invented trail from the first landmark through the others, with a rest at each. */
export function createTrailLegs([startName, ...stopNames]: Itinerary, seed = 1): Leg[] {
  const random = new Random(seed);
  return stopNames.flatMap((stopName, index): Leg[] => {
    const from = LANDMARKS[stopNames[index - 1] ?? startName];
    return [
      { type: 'path', points: createTrailPoints(from, LANDMARKS[stopName], random) },
      { type: 'rest', durationS: LANDMARK_REST_S },
    ];
  });
}
