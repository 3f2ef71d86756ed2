import { createRoutePoints } from '../../../../test/createRoutePoints';
import { startTestPhone } from '../../../../test/TestPhone';

/** Starts a level route 72 min before the sunset at 21:12. */
async function followEveningRoute(distanceM) {
  const phone = await startTestPhone({ start: { t: Date.parse('2026-06-15T20:00+02:00') } });
  const segments = [createRoutePoints([0, 0], [0, distanceM])];
  phone.services.navigation.followRoute({
    routeId: null,
    name: 'Valley',
    isReversed: false,
    segments,
  });
  phone.simulateLegs({ type: 'walk', distanceM: 30 });
  return phone;
}

it('does not warn when the route ends before sunset', async () => {
  const phone = await followEveningRoute(3000);

  expect(phone.services.daylight.missedSunsetAt).toBeNull();
});

it('warns when the route ends after sunset', async () => {
  const phone = await followEveningRoute(10_000);

  expect(new Date(phone.services.daylight.missedSunsetAt).toISOString()).toMatch(/T19:12/);
});

it('warns when a break moves the arrival past sunset', async () => {
  const phone = await followEveningRoute(3000);

  phone.advanceClock(50 * 60_000);

  expect(phone.services.daylight.missedSunsetAt).not.toBeNull();
});
