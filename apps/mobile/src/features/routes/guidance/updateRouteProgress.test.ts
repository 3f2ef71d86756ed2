import { generateEvents } from '@hiking/simulator';
import { computeBearingDeg } from '@hiking/tracker';

import { createDetailedRoute, createRoutePoints } from '../../../../test/createRoutePoints';
import { indexRoute } from '../geometry/indexRoute';
import { measureRoute } from '../geometry/measureRoute';
import { computeGuidance } from './computeGuidance';
import { createRouteProgress, updateRouteProgress } from './updateRouteProgress';

const GPS_NOISE = { horizontalSigmaM: 5, horizontalCorrelationS: 30, reportedHAccM: 8 };
const START = [0, 0];
const SUMMIT = [0, 1000, 200];
const OUT_AND_BACK = [START, SUMMIT, START];
const LOOP = [START, [0, 300], [300, 300], [300, 0], START];

const walkThrough = (...offsets) => ({ type: 'path', points: createRoutePoints(...offsets) });

/** Returns the guidance after each fix of a noisy walk. */
function followPoints(points, legs, startOffset = START) {
  const index = indexRoute(measureRoute([points]));
  const scenario = { start: createRoutePoints(startOffset)[0], legs };
  let progress = createRouteProgress();
  return [...generateEvents(scenario, { seed: 1, noise: GPS_NOISE })]
    .filter((event) => event.type === 'location')
    .map((fix) => {
      progress = updateRouteProgress(index, progress, fix);
      return { ...computeGuidance(index, progress), fix };
    });
}

function followRoute(routeOffsets, legs, startOffset = START) {
  return followPoints(createDetailedRoute(...routeOffsets), legs, startOffset);
}

function findLargestJumpM(samples) {
  const jumpsM = samples.map(
    ({ progressM }, index) => progressM - (samples[index - 1]?.progressM ?? 0),
  );
  return Math.max(...jumpsM.map(Math.abs));
}

it.each([
  ['a loop', LOOP],
  ['two laps', [...LOOP, ...LOOP]],
  ['an out-and-back route', OUT_AND_BACK],
  ['a figure of eight', [START, [300, 300], [0, 300], [300, 0], START]],
  ['switchbacks', Array.from({ length: 20 }, (_, index) => [(index % 2) * 120, index * 12])],
])('progresses without a jump along %s', (_, offsets) => {
  const samples = followRoute(offsets, [walkThrough(...offsets)]);

  expect(findLargestJumpM(samples)).toBeLessThan(80);
  expect(samples.at(-1).phase).toBe('arrived');
});

it('stays at the start of a loop while the hiker waits there', () => {
  const samples = followRoute(LOOP, [{ type: 'rest', durationS: 1800 }]);

  expect(Math.max(...samples.map(({ progressM }) => progressM))).toBeLessThan(30);
});

it('stays on the outbound leg during a long rest', () => {
  const samples = followRoute(OUT_AND_BACK, [
    walkThrough([0, 400]),
    { type: 'rest', durationS: 3600 },
  ]);

  expect(findLargestJumpM(samples)).toBeLessThan(30);
});

it('stays on the outbound leg when the hiker walks back 40 m', () => {
  const samples = followRoute(OUT_AND_BACK, [walkThrough([0, 400], [0, 360])]);

  expect(samples.at(-1).progressM).toBeCloseTo(360, -2);
});

it('moves to the return leg when the hiker turns back early', () => {
  const samples = followRoute(OUT_AND_BACK, [walkThrough([0, 600], [0, 400])]);

  expect(samples.at(-1).remainingDistanceM).toBeCloseTo(400, -2);
});

it('accepts a shortcut', () => {
  const samples = followRoute(LOOP, [walkThrough([0, 150], [300, 150], [300, 100])]);

  expect(samples.at(-1).remainingDistanceM).toBeCloseTo(400, -2);
});

it('continues on the outbound leg after 500 m without fixes', () => {
  const legs = [
    walkThrough([0, 100]),
    { ...walkThrough([0, 600]), isSilent: true },
    walkThrough([0, 605]),
  ];

  expect(followRoute(OUT_AND_BACK, legs).at(-1).progressM).toBeCloseTo(605, -2);
});

it('joins a route in the middle', () => {
  const samples = followRoute(LOOP, [walkThrough([150, 300])], [150, 500]);

  expect(samples.at(-1).progressM).toBeCloseTo(450, -2);
});

it('reports the ascent that remains', () => {
  const samples = followRoute(OUT_AND_BACK, [walkThrough([0, 250])]);

  expect(samples.at(-1).remainingAscentM).toBeCloseTo(150, -1);
});

it.each([
  ['along the route', [[0, 200]], 0],
  [
    'back to the route',
    [
      [0, 200],
      [150, 200],
    ],
    270,
  ],
])('points %s', (_, offsets, expectedBearingDeg) => {
  const { fix, target } = followRoute(OUT_AND_BACK, [walkThrough(...offsets)]).at(-1);

  const errorDeg = ((computeBearingDeg(fix, target) - expectedBearingDeg + 540) % 360) - 180;
  expect(Math.abs(errorDeg)).toBeLessThan(15);
});

it('stays arrived when the hiker walks on past the end', () => {
  expect(followRoute([START, [0, 300]], [walkThrough([0, 600])]).at(-1).phase).toBe('arrived');
});

describe('on a route with a point every 500 m', () => {
  const SPARSE_POINTS = createRoutePoints(START, [0, 500], [0, 1000]);

  it('stays on route where the trail bends 200 m away from the line', () => {
    const samples = followPoints(SPARSE_POINTS, [walkThrough([200, 250], [0, 500])]);

    expect(new Set(samples.map(({ phase }) => phase))).toEqual(new Set(['onRoute']));
  });

  it('is off route 700 m away from the line', () => {
    expect(followPoints(SPARSE_POINTS, [walkThrough([700, 250])]).at(-1).phase).toBe('offRoute');
  });
});
