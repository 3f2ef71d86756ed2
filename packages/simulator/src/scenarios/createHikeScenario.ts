import { Random } from '../Random';
import { computeHikingSpeedMps } from './computeHikingSpeedMps';
import type { Leg, Scenario } from './Scenario';

export const TERRAINS = ['summit', 'rolling', 'flat'] as const;

export type Terrain = (typeof TERRAINS)[number];

export interface HikeOptions extends Pick<Scenario, 'start'> {
  terrain: Terrain;
  seed: number;
  /** Defaults to a seeded length between 9 and 16 km. */
  distanceM?: number;
}

/** Maps the distance along the trail to a height. */
type Profile = (distanceM: number) => number;

const STEP_LENGTH_M = 5;
const SWITCHBACK_MIN_GRADE = 0.2;
/** Angle between a switchback's traverse and the general direction of the trail. */
const TRAVERSE_ANGLE_DEG = 70;

function drawHills(random: Random, wavelengthM: number, amplitudeM: number): Profile {
  const waveNumber = (2 * Math.PI) / (wavelengthM * random.drawUniform(0.7, 1.3));
  const scaledAmplitudeM = amplitudeM * random.drawUniform(0.7, 1.3);
  const phase = random.drawUniform(0, 2 * Math.PI);
  return (distanceM) => scaledAmplitudeM * Math.sin(waveNumber * distanceM + phase);
}

function drawMountain(random: Random, lengthM: number): Profile {
  const heightM = lengthM * random.drawUniform(0.06, 0.09);
  return (distanceM) => heightM * Math.sin((Math.PI * distanceM) / lengthM) ** 2;
}

function drawProfile(random: Random, terrain: Terrain, lengthM: number): Profile {
  if (terrain === 'flat') return () => 0;
  const components =
    terrain === 'summit'
      ? [drawMountain(random, lengthM), drawHills(random, 900, 10), drawHills(random, 300, 2)]
      : [drawHills(random, 2500, 30), drawHills(random, 800, 10), drawHills(random, 300, 3)];
  return (distanceM) => components.reduce((sum, component) => sum + component(distanceM), 0);
}

/** Returns a function that gives the bearing of each step: curves, and switchbacks where steep. */
function createBearingGenerator(random: Random): (grade: number) => number {
  let courseDeg = random.drawUniform(0, 360);
  let turnPerStepDeg = 0;
  let traverseSide = 1;
  let remainingTraverseM = 0;
  return (grade) => {
    turnPerStepDeg = 0.7 * turnPerStepDeg + 2 * random.drawNormal();
    courseDeg += turnPerStepDeg;
    if (Math.abs(grade) < SWITCHBACK_MIN_GRADE) return courseDeg;
    remainingTraverseM -= STEP_LENGTH_M;
    if (remainingTraverseM <= 0) {
      traverseSide = -traverseSide;
      remainingTraverseM = random.drawUniform(25, 90);
    }
    return courseDeg + traverseSide * TRAVERSE_ANGLE_DEG;
  };
}

/** A seeded hike on a curving trail, with short stops and longer rests. */
export function createHikeScenario({ terrain, seed, start, distanceM }: HikeOptions): Scenario {
  const random = new Random(seed);
  const lengthM = distanceM ?? random.drawUniform(9000, 16_000);
  const getHeightM = drawProfile(random, terrain, lengthM);
  const getNextBearingDeg = createBearingGenerator(random);
  const paceFactor = random.drawUniform(0.85, 1.15);
  const legs: Leg[] = [];
  let nextRestAtM = random.drawUniform(1000, 3000);

  for (let travelledM = 0; travelledM < lengthM; travelledM += STEP_LENGTH_M) {
    if (travelledM >= nextRestAtM) {
      const isLongRest = random.drawBoolean(0.4);
      const durationS = isLongRest ? random.drawUniform(300, 1200) : random.drawUniform(20, 150);
      legs.push({ type: 'rest', durationS });
      nextRestAtM += random.drawUniform(1000, 3000);
    }
    const climbM = getHeightM(travelledM + STEP_LENGTH_M) - getHeightM(travelledM);
    const grade = climbM / STEP_LENGTH_M;
    legs.push({
      type: 'walk',
      distanceM: STEP_LENGTH_M,
      climbM,
      speedMps: paceFactor * computeHikingSpeedMps(grade),
      bearingDeg: getNextBearingDeg(grade),
    });
  }
  return { start, legs };
}
