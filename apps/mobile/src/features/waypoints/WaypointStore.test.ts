import { createByteSource, readGpx } from '@hiking/gpx';

import { createRoutePoints } from '../../../test/createRoutePoints';
import { startTestPhone } from '../../../test/TestPhone';

const POSITION = { lat: 47.3, lon: 11.4, altM: 900 };
const ROUTE = {
  routeId: null,
  name: 'Ridge',
  isReversed: false,
  segments: [createRoutePoints([0, 0], [0, 500])],
};

async function startNavigatingToWaypoint() {
  const phone = await startTestPhone();
  const { navigation, waypoints } = phone.services;
  navigation.followRoute(ROUTE);
  waypoints.markWaypoint('Water', POSITION);
  waypoints.setTarget(waypoints.waypoints[0].id);
  return phone;
}

it('wraps a longitude beyond 180, which neither GPX nor a backup accepts', async () => {
  const { waypoints } = (await startTestPhone()).services;

  waypoints.markWaypoint('Taveuni', { ...POSITION, lon: 180.25 });

  expect(waypoints.waypoints[0].lon).toBe(-179.75);
});

it('points the compass at the target waypoint after a restart', async () => {
  const phone = await startNavigatingToWaypoint();

  await phone.launchApp();

  expect(phone.services.navigation.compassTarget).toMatchObject({
    name: 'Water',
    position: POSITION,
  });
});

it('points the compass along the route again when the target is deleted', async () => {
  const { navigation, waypoints } = (await startNavigatingToWaypoint()).services;

  waypoints.deleteWaypoint(waypoints.target.id);

  expect(navigation.compassTarget.name).toBe('Ridge');
});

it('clears the target when the hiker starts following a route', async () => {
  const { navigation, waypoints } = (await startNavigatingToWaypoint()).services;

  navigation.followRoute(ROUTE);

  expect(waypoints.target).toBeNull();
});

it('shows the 100 nearest waypoints and the target on the map', async () => {
  const phone = await startNavigatingToWaypoint();
  const { waypoints } = phone.services;
  phone.simulateLegs({ type: 'walk', distanceM: 20 });
  for (let index = 0; index < 100; index++) {
    waypoints.markWaypoint('Near', createRoutePoints([index, 0])[0]);
  }
  waypoints.markWaypoint('Far', createRoutePoints([9000, 0])[0]);

  const names = waypoints.mapWaypoints.map(({ name }) => name);

  expect(names).toEqual([...Array(100).fill('Near'), 'Water']);
});

it('deletes only the waypoints of one imported file', async () => {
  const { storage, waypoints } = (await startTestPhone()).services;
  for (const sourceName of [null, 'Huts', 'Springs']) {
    const name = String(sourceName);
    storage.waypoints.mergeWaypoint({ ...POSITION, id: name, name, t: null, sourceName });
  }

  waypoints.deleteImportedWaypoints('Huts');

  expect(waypoints.waypoints.map(({ sourceName }) => sourceName)).toEqual([null, 'Springs']);
});

it('exports waypoints as GPX', async () => {
  const phone = await startTestPhone();
  const { waypoints } = phone.services;
  waypoints.markWaypoint('Car & <bike>', POSITION);

  await waypoints.exportWaypoints(waypoints.waypoints);

  const { name, bytes } = phone.readSharedFile();
  expect(name).toBe('waypoints-2026-06-15.gpx');
  expect(readGpx(createByteSource(bytes)).waypoints).toEqual([
    { ...POSITION, name: 'Car & <bike>', t: phone.platform.clock.nowMs },
  ]);
});
