import { DEFAULT_START } from '@hiking/simulator';
import { computeDistanceM } from '@hiking/tracker';

import { createDetailedRoute, createRoutePoints } from '../../../test/createRoutePoints';
import { storeTrack } from '../../../test/storeTrack';
import { startTestPhone } from '../../../test/TestPhone';
import { deleteWalk } from '../history/detail/deleteWalk';

const CLIMB = [createDetailedRoute([0, 0], [0, 1000, 100])];
const OUT_AND_BACK = [createDetailedRoute([0, 0], [0, 300], [0, 0])];

const walkThrough = (...offsets) => ({
  type: 'path',
  points: createRoutePoints(...offsets),
  speedMps: 1.5,
});
const WRONG_TURN = walkThrough([0, 100], [100, 100]);

async function startFollowing(route = {}) {
  const phone = await startTestPhone();
  phone.services.navigation.followRoute({
    routeId: null,
    name: 'Ridge',
    isReversed: false,
    segments: CLIMB,
    ...route,
  });
  return phone;
}

function listAlerts(phone) {
  return phone.platform.notifier.shownNotifications.filter(({ title }) => title === 'Off route');
}

describe('following', () => {
  it('counts down the distance and the ascent', async () => {
    const phone = await startFollowing({ segments: [createRoutePoints([0, 0], [0, 1000, 100])] });

    phone.simulateLegs(walkThrough([0, 300, 30]));

    expect(phone.services.navigation.guidance).toMatchObject({
      remainingDistanceM: expect.closeTo(700, -1),
      remainingAscentM: expect.closeTo(70, 0),
    });
  });

  it('counts down to the start after a reversal', async () => {
    const phone = await startFollowing();
    phone.simulateLegs(walkThrough([0, 300, 30]));

    phone.services.navigation.reverseDirection();

    expect(phone.services.navigation.guidance).toMatchObject({
      remainingDistanceM: expect.closeTo(300, -1),
      remainingAscentM: 0,
    });
  });

  it.each([
    ['turns back', 200, 200],
    ['covers the whole route', 10, 590],
  ])('%s when an out-and-back route is reversed after %s m', async (_, northM, expectedM) => {
    const phone = await startFollowing({ segments: OUT_AND_BACK });
    phone.simulateLegs(walkThrough([0, northM]));

    phone.services.navigation.reverseDirection();

    expect(phone.services.navigation.guidance.remainingDistanceM).toBeCloseTo(expectedM, -1);
  });

  it("predicts a slow hiker's arrival within 15 %", async () => {
    const phone = await startFollowing({ segments: [createRoutePoints([0, 0], [0, 2500, 250])] });
    const speedMps = 0.5;

    phone.simulateLegs({ ...walkThrough([0, 1000, 100]), speedMps });

    const remainingS =
      (phone.services.navigation.arrivalTimeMs - phone.platform.clock.nowMs) / 1000;
    expect(Math.abs(remainingS / (1500 / speedMps) - 1)).toBeLessThan(0.15);
  });

  it('has no arrival time while the route is far away', async () => {
    const phone = await startFollowing({ segments: [createRoutePoints([9000, 0], [9000, 500])] });

    phone.simulateLegs(walkThrough([0, 50]));

    expect(phone.services.navigation.arrivalTimeMs).toBeNull();
  });

  it('continues on the return leg after a restart', async () => {
    const phone = await startFollowing({ segments: OUT_AND_BACK });
    phone.simulateLegs(walkThrough([0, 300], [0, 110]));

    await phone.launchApp();
    phone.simulateLegs(walkThrough([0, 100]));

    expect(phone.services.navigation.guidance.remainingDistanceM).toBeCloseTo(100, -1);
  });

  it('stays stopped after a restart', async () => {
    const phone = await startFollowing();

    phone.services.navigation.stopFollowing();
    await phone.launchApp();

    expect(phone.services.navigation.guidance).toBeNull();
  });

  it('stops when the route is deleted', async () => {
    const { navigation, routes, storage } = (await startTestPhone()).services;
    const route = { id: 'a', name: 'Ridge', importedAt: 0, distanceM: 1, ascentM: 0, descentM: 0 };
    storage.routes.mergeRoute(route, CLIMB);
    routes.reloadRoutes();
    navigation.followRoute({ routeId: 'a', name: 'Ridge', isReversed: false, segments: CLIMB });

    routes.deleteRoute('a');

    expect(navigation.guidance).toBeNull();
  });
});

describe('deleting recorded data', () => {
  async function backtrackSecondWalk() {
    const phone = await startTestPhone();
    const ride = { northM: 5000, segmentStartReason: 'vehicle' } as const;
    const footprint = storeTrack(phone, '2026-06-15', [{ northM: 50 }, ride, { northM: 50 }]);
    phone.services.navigation.startBacktrack();
    await phone.launchApp();
    return { footprint, services: phone.services };
  }

  it('deletes the stored copy together with the footprint', async () => {
    const { footprint, services } = await backtrackSecondWalk();
    services.navigation.reverseDirection();

    services.tracking.deleteFootprint(footprint);

    expect(services.storage.navigation.hasFollowedRoute()).toBe(false);
  });

  it('stops following when the followed walk is deleted', async () => {
    const { footprint, services } = await backtrackSecondWalk();

    deleteWalk(services, footprint, 2);

    expect(services.navigation.routePoints).toBeNull();
  });

  it('goes on following when another walk of the day is deleted', async () => {
    const { footprint, services } = await backtrackSecondWalk();

    deleteWalk(services, footprint, 0);

    expect(services.navigation.routePoints).toHaveLength(2);
  });
});

describe('off-route alert', () => {
  it('notifies once with the screen locked', async () => {
    const phone = await startFollowing();
    phone.platform.deviceState.updateState({ isForeground: false });

    phone.simulateLegs(WRONG_TURN, walkThrough([45, 150], [200, 200]));

    expect(listAlerts(phone)).toHaveLength(1);
  });

  it('notifies again after the route was rejoined', async () => {
    const phone = await startFollowing();

    phone.simulateLegs(WRONG_TURN, WRONG_TURN);

    expect(listAlerts(phone)).toHaveLength(2);
  });

  it('does not repeat after a restart', async () => {
    const phone = await startFollowing();
    phone.simulateLegs(WRONG_TURN);

    await phone.launchApp();
    phone.simulateLegs(walkThrough([200, 100]));

    expect(listAlerts(phone)).toEqual([]);
  });

  it('does not notify in a vehicle', async () => {
    const phone = await startFollowing();

    phone.services.tracking.addPositionDisplay();
    phone.simulateLegs(walkThrough([0, 100]), { type: 'drive', distanceM: 2000, bearingDeg: 90 });

    expect(listAlerts(phone)).toEqual([]);
  });
});

describe('backtrack', () => {
  it('leads along the track to its start', async () => {
    const phone = await startTestPhone();
    const { navigation } = phone.services;
    phone.simulateLegs(walkThrough([0, 300], [240, 300]));

    navigation.startBacktrack();

    expect(navigation.guidance.remainingDistanceM).toBeCloseTo(540, -2);
    expect(computeDistanceM(navigation.routePoints.at(-1), DEFAULT_START)).toBeLessThan(10);
  });

  it('skips the part that the hiker has already walked back', async () => {
    const phone = await startTestPhone();
    phone.simulateLegs(walkThrough([0, 500], [0, 300]));

    phone.services.navigation.startBacktrack();

    expect(phone.services.navigation.guidance.remainingDistanceM).toBeCloseTo(300, -1);
  });

  it('ends at the car, not at the start of an earlier walk', async () => {
    const phone = await startTestPhone();
    phone.simulateLegs(
      { type: 'walk', distanceM: 200 },
      { type: 'drive', distanceM: 3000 },
      { type: 'walk', distanceM: 300 },
    );

    phone.services.navigation.startBacktrack();

    expect(phone.services.navigation.guidance.remainingDistanceM).toBeCloseTo(300, -2);
  });

  it('includes the part of the walk before midnight', async () => {
    const phone = await startTestPhone({ start: { t: Date.parse('2026-06-15T23:57+02:00') } });
    phone.simulateLegs(walkThrough([0, 500]));

    phone.services.navigation.startBacktrack();

    expect(phone.services.navigation.guidance.remainingDistanceM).toBeCloseTo(500, -2);
  });

  it('refuses when nothing was recorded', async () => {
    const { navigation } = (await startTestPhone()).services;

    expect(() => navigation.startBacktrack()).toThrow('There is no track to follow yet.');
  });
});
