import * as fc from 'fast-check';

import { runInTimeSlices } from '../../../scheduling/runInTimeSlices';
import { traceContours } from './traceContours';

const SIZE = 6;
const INTERVAL_M = 20;

/** Counts the contour levels that separate the ends of each grid edge. */
function countCrossings(elevationsM: number[]) {
  const levels = elevationsM.map((elevationM) => Math.floor(elevationM / INTERVAL_M));
  return levels.reduce((count, level, index) => {
    const eastLevel = (index + 1) % SIZE === 0 ? level : levels[index + 1];
    const southLevel = levels[index + SIZE] ?? level;
    return count + Math.abs(level - eastLevel) + Math.abs(level - southLevel);
  }, 0);
}

function traceGrid(elevationsM: number[]) {
  return runInTimeSlices(
    traceContours({ size: SIZE, elevationsM: Float32Array.from(elevationsM) }, INTERVAL_M),
  );
}

const createGrids = (elevationM: fc.Arbitrary<number>) =>
  fc.array(elevationM, { minLength: SIZE * SIZE, maxLength: SIZE * SIZE });
const isClosed = (coordinates: number[]) =>
  coordinates.slice(0, 2).join() === coordinates.slice(-2).join();
const isOnBorder = (point: number[]) => point.includes(0) || point.includes(SIZE - 1);

it('passes through every crossing of a grid edge exactly once', async () => {
  const oddElevationM = fc.integer({ min: -20, max: 30 }).map((value) => 2 * value + 1);

  await fc.assert(
    fc.asyncProperty(createGrids(oddElevationM), async (elevationsM) => {
      const lines = await traceGrid(elevationsM);

      const pointCount = lines.reduce(
        (count, { coordinates }) => count + coordinates.length / 2 - Number(isClosed(coordinates)),
        0,
      );
      expect(pointCount).toBe(countCrossings(elevationsM));
    }),
    { seed: 1 },
  );
});

it('ends no line inside the grid when vertices lie exactly on a level', async () => {
  await fc.assert(
    fc.asyncProperty(createGrids(fc.constantFrom(-20, 0, 10, 20, 40)), async (elevationsM) => {
      const lines = await traceGrid(elevationsM);

      const openEnds = lines
        .filter(({ coordinates }) => !isClosed(coordinates))
        .flatMap(({ coordinates }) => [coordinates.slice(0, 2), coordinates.slice(-2)]);
      expect(openEnds.filter((point) => !isOnBorder(point))).toEqual([]);
    }),
    { seed: 1 },
  );
});
