import { addTotals, groupSegments, ZERO_TOTALS, type Totals } from '@hiking/tracker';
import * as fc from 'fast-check';
import mapValues from 'lodash/mapValues';

import { createTrack, storeTrack, type TrackStep } from '../../../../test/storeTrack';
import { startTestPhone, type TestPhone } from '../../../../test/TestPhone';
import { deleteWalk } from './deleteWalk';
import { removeWalk } from './removeWalk';

const LONG_GAP: TrackStep = { durationMin: 150, segmentStartReason: 'timeGap' };
const RIDE: TrackStep = { northM: 5000, durationMin: 8, segmentStartReason: 'vehicle' };
const PAUSE: TrackStep = { durationMin: 30, segmentStartReason: 'pause' };

function matchTotals(expected: Totals) {
  return mapValues(ZERO_TOTALS, (_, key) => expect.closeTo(expected[key as keyof Totals], 6));
}

describe('removeWalk', () => {
  const arbitraryMove = fc.record({
    eastM: fc.integer({ min: -90, max: 90 }),
    northM: fc.integer({ min: -90, max: 90 }),
    climbM: fc.integer({ min: -99, max: 99 }).map((decimeters) => decimeters / 10),
  });
  const arbitrarySteps = fc.array(
    fc.oneof({ arbitrary: arbitraryMove, weight: 3 }, fc.constantFrom(LONG_GAP, RIDE, PAUSE)),
  );
  const arbitraryRemoval = fc
    .tuple(arbitrarySteps, arbitrarySteps, fc.nat())
    .map(([earlierSteps, laterSteps, choice]) => {
      const track = createTrack('2026-06-13', [...earlierSteps, RIDE, ...laterSteps]);
      const keptWalks = groupSegments(track.footprint, track.points);
      const [walk] = keptWalks.splice(choice % keptWalks.length, 1);
      return { keptWalks, ...removeWalk(track, walk.firstPointIndex)! };
    });
  const options = { seed: 1, numRuns: 200 };

  it('keeps the times, peak and totals of every other walk', () => {
    const property = fc.property(arbitraryRemoval, ({ keptWalks, footprint, points }) => {
      expect(groupSegments(footprint, points)).toMatchObject(
        keptWalks.map(({ startedAt, endedAt, peakM, totals }) => ({
          startedAt,
          endedAt,
          peakM,
          totals: matchTotals(totals),
        })),
      );
    });
    fc.assert(property, options);
  });

  it('leaves a summary that the remaining walks add up to', () => {
    const property = fc.property(arbitraryRemoval, ({ keptWalks, footprint, points }) => {
      expect(footprint).toMatchObject({
        ...matchTotals(keptWalks.map(({ totals }) => totals).reduce(addTotals)),
        startedAt: points[0].t,
        endedAt: points.at(-1)!.t,
        peakM: Math.max(...points.map(({ altM }) => altM)),
      });
    });
    fc.assert(property, options);
  });

  it('numbers points and segments from 0 without gaps', () => {
    const property = fc.property(arbitraryRemoval, ({ footprint, points }) => {
      const segmentIndexes = new Set(points.map(({ segmentIndex }) => segmentIndex));

      expect(points.map(({ pointIndex }) => pointIndex)).toEqual([
        ...Array(footprint.pointCount).keys(),
      ]);
      expect([...segmentIndexes]).toEqual([...Array(footprint.segmentCount).keys()]);
    });
    fc.assert(property, options);
  });
});

describe('deleteWalk', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await startTestPhone();
  });

  /** A climb of 500 m, a bus ride down, and a flat walk that is at 330 m and still logging. */
  function recordTwoWalks() {
    phone.simulateLegs(
      { type: 'walk', distanceM: 500, climbM: 60 },
      { type: 'drive', distanceM: 3000, climbM: -60 },
      { type: 'walk', distanceM: 330 },
    );
    const { todayFootprint, todayPoints, todayTotals } = phone.services.tracking;
    return { footprint: todayFootprint!, walks: groupSegments(todayTotals!, todayPoints) };
  }

  it('keeps the identifier and name of the footprint', () => {
    const footprint = storeTrack(
      phone,
      '2026-06-13',
      [{ northM: 70 }, RIDE, { northM: 90 }],
      'Hut',
    );

    deleteWalk(phone.services, footprint, 0);

    expect(phone.readFootprints()).toMatchObject([
      { id: footprint.id, name: 'Hut', distanceM: 90 },
    ]);
  });

  it('deletes the footprint with its only walk', () => {
    deleteWalk(phone.services, storeTrack(phone, '2026-06-13'), 0);

    expect(phone.readFootprints()).toEqual([]);
  });

  it('changes nothing when a write fails', () => {
    const footprint = storeTrack(phone, '2026-06-13', [{ northM: 70 }, RIDE, { northM: 90 }]);
    const expectedFootprints = phone.readFootprints();
    phone.database.execSync(`CREATE TRIGGER failInsert BEFORE INSERT ON trackPoints
      BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`);

    expect(() => deleteWalk(phone.services, footprint, 0)).toThrow('disk I/O error');

    expect(phone.readFootprints()).toEqual(expectedFootprints);
  });

  it('keeps the movement since the last point of the walk in progress', () => {
    const { footprint, walks } = recordTwoWalks();

    deleteWalk(phone.services, footprint, 0);

    expect(phone.services.tracking.todayTotals).toMatchObject(matchTotals(walks[1].totals));
  });

  it.each([
    ['an earlier walk', 0, 330 + 400],
    ['the walk in progress', 1, 500 + 400],
  ])('goes on logging after %s is deleted', (_, walkIndex, expectedDistanceM) => {
    const { footprint, walks } = recordTwoWalks();

    deleteWalk(phone.services, footprint, walks[walkIndex].firstPointIndex);
    phone.simulateLegs({ type: 'walk', distanceM: 400 }, { type: 'rest', durationS: 200 });

    const [stored] = phone.readFootprints();
    expect(stored.points).toHaveLength(stored.pointCount);
    expect(Math.abs(stored.distanceM - expectedDistanceM)).toBeLessThan(30);
  });

  it('does not join new points to the previous walk after the walk in progress is deleted', () => {
    const { footprint, walks } = recordTwoWalks();

    deleteWalk(phone.services, footprint, walks[1].firstPointIndex);
    phone.simulateLegs({ type: 'walk', distanceM: 200 });

    const [stored] = phone.readFootprints();
    expect(groupSegments(stored, stored.points)).toHaveLength(2);
  });
});
