import * as fc from 'fast-check';

import { buildChartGeometry } from './buildChartGeometry';
import { ChartScale } from './ChartScale';
import { computeProfileBounds, expandFlatBounds } from './computeProfileBounds';
import { createLineCommands, PATH_VERBS, type PathCommand } from './createLineCommands';
import { createTimeProfile } from './createTimeProfile';
import type { ProfileSample } from './ProfileSample';

const { move, line, cubic } = PATH_VERBS;
const TOLERANCE_PX = 1e-6;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };

function buildGeometry(samples: ProfileSample[], width = 300) {
  const bounds = computeProfileBounds(samples);
  const scale = new ChartScale(expandFlatBounds(bounds), { width, height: 200 });
  return { ...buildChartGeometry(samples, scale), bounds, scale };
}

function evaluateCubic([p0, p1, p2, p3]: number[], u: number) {
  return (1 - u) ** 3 * p0 + 3 * (1 - u) ** 2 * u * p1 + 3 * (1 - u) * u ** 2 * p2 + u ** 3 * p3;
}

/** Returns positions along the drawn line, in drawing order. */
function traceCommands(commands: PathCommand[]) {
  const positions: { x: number; y: number }[] = [];
  for (const [verb, x1, y1, x2, y2, x3, y3] of commands) {
    const start = positions.at(-1)!;
    if (verb !== cubic) positions.push({ x: x1, y: y1 });
    for (let step = 1; verb === cubic && step <= 16; step++) {
      positions.push({
        x: evaluateCubic([start.x, x1, x2, x3], step / 16),
        y: evaluateCubic([start.y, y1, y2, y3], step / 16),
      });
    }
  }
  return positions;
}

/** Uneven intervals, both modes, gaps, and a clock that sometimes steps back. */
const arbitraryProfile = fc
  .array(
    fc.record({
      intervalS: fc.constantFrom(1, 2, 3, 5, 30, 60, 400, 599, 900, -120),
      altM: fc.integer({ min: -860, max: 3000 }).map((decimeters) => decimeters / 10),
      mode: fc.constantFrom('outdoor', 'outdoor', 'outdoor', 'indoor'),
    }),
    { minLength: 1, maxLength: 80, size: 'max' },
  )
  .map((steps) => {
    let t = Date.UTC(2026, 5, 15);
    let segmentIndex = 0;
    const points = steps.map(({ intervalS, altM, mode }) => {
      t += intervalS * 1000;
      if (intervalS > 600 || intervalS < 0) segmentIndex += 1;
      return { t, altM, mode, segmentIndex };
    });
    return createTimeProfile(points);
  });
const arbitraryChart = fc
  .tuple(arbitraryProfile, fc.constantFrom(12, 40, 300))
  .map(([samples, width]) => buildGeometry(samples, width));

it('draws a Catmull-Rom span with tension 0.5 between outdoor points', () => {
  const points = [0, 30, 90, 120].map((y, index) => ({ x: index * 60, y, isStep: false }));

  const middleSpan = createLineCommands(points)[2];

  // The control points are P1 + (P2 - P0) / 6 and P2 - (P3 - P1) / 6.
  expect(middleSpan).toEqual([cubic, 80, 45, 100, 75, 120, 90]);
});

it('reaches an indoor point by a level line and a vertical line', () => {
  const commands = createLineCommands([
    { x: 0, y: 50, isStep: false },
    { x: 40, y: 20, isStep: true },
  ]);

  expect(commands).toEqual([
    [move, 0, 50],
    [line, 40, 50],
    [line, 40, 20],
  ]);
});

it('starts a new contour for each segment', () => {
  const samples = [0, 0, 1, 1].map((segmentIndex, x) => ({ x, altM: 10, segmentIndex }));

  const { lineCommands } = buildGeometry(samples);

  expect(lineCommands.map(([verb]) => verb)).toEqual([move, cubic, move, cubic]);
});

it('draws a footprint of one point as a dot at the center', () => {
  expect(buildGeometry([{ x: 5, altM: 868 }])).toMatchObject({
    lineCommands: [],
    dots: [{ x: 150, y: 100 }],
  });
});

it('draws at most four commands per pixel of 20,000 samples', () => {
  const samples = Array.from({ length: 20_000 }, (_, x) => ({ x, altM: 100 * Math.sin(x) }));

  expect(buildGeometry(samples).lineCommands.length).toBeLessThanOrEqual(4 * 300);
});

it('never runs backward', () => {
  fc.assert(
    fc.property(arbitraryChart, ({ lineCommands }) => {
      const positions = traceCommands(lineCommands);
      const advances = positions.slice(1).map(({ x }, index) => x - positions[index].x);

      expect(Math.min(...advances)).toBeGreaterThan(-TOLERANCE_PX);
    }),
    PROPERTY_OPTIONS,
  );
});

it('reaches the peak and the lowest point at any width, and exceeds neither', () => {
  fc.assert(
    fc.property(arbitraryChart, ({ lineCommands, dots, bounds, scale }) => {
      const ys = [...traceCommands(lineCommands), ...dots].map(({ y }) => y);

      expect(Math.min(...ys)).toBeCloseTo(scale.projectAltitude(bounds.maxAltM), 6);
      expect(Math.max(...ys)).toBeCloseTo(scale.projectAltitude(bounds.minAltM), 6);
    }),
    PROPERTY_OPTIONS,
  );
});
