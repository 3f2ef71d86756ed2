import { groupSegments } from '@hiking/tracker';
import * as fc from 'fast-check';
import { getPreciseDistance } from 'geolib';

import { createTrack, repeatStep, type TrackStep } from '../../../test/storeTrack';
import { selectExportPoints, type ExportSelection } from './selectExportPoints';

function selectPoints(steps: TrackStep[], selection: ExportSelection) {
  const { footprint, points } = createTrack('2026-06-13', steps);
  return selectExportPoints(footprint, points, selection);
}

function selectIndexes(steps: TrackStep[], selection: ExportSelection) {
  return selectPoints(steps, selection).map(({ pointIndex }) => pointIndex);
}

it('includes both ends of a range', () => {
  const range = { firstPointIndex: 2, lastPointIndex: 4 };

  expect(selectIndexes(repeatStep(10, { northM: 50 }), { range })).toEqual([2, 3, 4]);
});

it('omits the first and last 200 m of a straight walk', () => {
  expect(selectIndexes(repeatStep(12, { northM: 50 }), { hidesEnds: true })).toEqual([5, 6, 7]);
});

it('omits the first and last 200 m of a range', () => {
  const selection = { range: { firstPointIndex: 10, lastPointIndex: 21 }, hidesEnds: true };

  expect(selectIndexes(repeatStep(40, { northM: 50 }), selection)).toEqual([15, 16]);
});

it('omits more than 200 m of a track that stays near its start', () => {
  const loop = [{ northM: 80 }, { eastM: 80 }, { northM: -80 }, { eastM: -80 }];

  const indexes = selectIndexes([...loop, ...repeatStep(10, { northM: 50 })], { hidesEnds: true });

  expect(indexes).toEqual([9]);
});

it('breaks the line where the walk passes its start again', () => {
  const steps = [...repeatStep(3, { northM: 150 }), ...repeatStep(8, { northM: -150 })];

  const points = selectPoints(steps, { hidesEnds: true });

  expect(points.map(({ pointIndex }) => pointIndex)).toEqual([2, 3, 4, 8, 9]);
  expect(points.map(({ segmentIndex }) => segmentIndex)).toEqual([0, 0, 0, 1, 1]);
});

it('exports no point within 200 m of either end of any walk, and every point beyond 205 m', () => {
  const arbitraryStep = fc.record({
    eastM: fc.integer({ min: -120, max: 120 }),
    northM: fc.integer({ min: -60, max: 160 }),
    segmentStartReason: fc.nat(12).map((value) => (value === 5 ? 'vehicle' : undefined)),
  });

  fc.assert(
    fc.property(fc.array(arbitraryStep, { minLength: 15, maxLength: 30 }), (steps) => {
      const { footprint, points } = createTrack('2026-06-13', steps);
      const ends = groupSegments(footprint, points).flatMap((walk) => [
        points[walk.firstPointIndex],
        points[walk.lastPointIndex],
      ]);

      const exportedIndexes = selectIndexes(steps, { hidesEnds: true });

      for (const point of points) {
        const distanceM = Math.min(...ends.map((end) => getPreciseDistance(end, point, 0.01)));
        if (exportedIndexes.includes(point.pointIndex)) expect(distanceM).toBeGreaterThan(200);
        else expect(distanceM).toBeLessThan(205);
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});
