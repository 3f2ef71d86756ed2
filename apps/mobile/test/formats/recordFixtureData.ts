import { formatGpx } from '@hiking/gpx';
import { DEFAULT_START } from '@hiking/simulator';

import type { SqlDatabase } from '../../src/platform/database/SqlDatabase';
import { writeFileAtomically } from '../../src/platform/files/writeFileAtomically';
import { createRoutePoints } from '../createRoutePoints';
import { startTestPhone, type TestPhone } from '../TestPhone';

async function importRoute({ platform, services }: TestPhone) {
  const points = createRoutePoints([0, 0], [200, 900, 150], [250, 950, 160], [600, 1800, 420]).map(
    (point) => ({ ...point, t: null }),
  );
  const segments = [points.slice(0, 2), points.slice(2).map((point) => ({ ...point, altM: null }))];
  const gpx = formatGpx({
    tracks: [{ name: 'Goetheweg', segments }],
    waypoints: [{ ...points[3]!, name: 'Pfeishütte' }],
  });
  const uri = `${platform.fileSystem.cacheDirectoryUri}/Karwendel.gpx`;
  writeFileAtomically(platform.fileSystem, uri, new TextEncoder().encode(gpx));
  platform.filePicker.nextFile = { uri, name: 'Karwendel.gpx' };
  await services.gpxImport.importPickedFile();
}

function recordFirstDay(phone: TestPhone) {
  const { footprints, tracking } = phone.services;
  phone.simulateLegs(
    { type: 'walk', distanceM: 150, climbM: 10, bearingDeg: 60 },
    { type: 'drive', distanceM: 3000 },
    { type: 'walk', distanceM: 150, climbM: -10, bearingDeg: 200 },
  );
  tracking.calibrateAltitude(DEFAULT_START.altM + 2);
  phone.simulateLegs(
    { type: 'rest', durationS: 70, gpsCondition: 'indoors' },
    { type: 'stairs', climbM: 7, gpsCondition: 'indoors' },
    { type: 'rest', durationS: 900, gpsCondition: 'indoors' },
  );
  footprints.renameFootprint(tracking.todayFootprint!.id, 'Höttinger Alm & back 🏔️');
}

/** Simulates two days that fill every table, and stops in mid-hike during a Backtrack. */
export async function recordFixtureData(database?: SqlDatabase) {
  const phone = await startTestPhone({ database });
  const { navigation, settings, storage, waypoints } = phone.services;
  settings.updateSettings({
    units: 'imperial',
    theme: 'light',
    mapLayer: 'topo',
    stationaryTimeoutMin: 10,
    floorHeightM: 3.5,
    isStormAlertEnabled: true,
    hidesShortDays: true,
  });
  const bounds = { west: 11.3, south: 47.25, east: 11.5, north: 47.35 };
  storage.mapRegions.insertRegion('region-1', 'Nordkette', '2026-06-14', bounds);
  storage.mapRegions.markRegionReady('region-1', 24e6);
  await importRoute(phone);
  waypoints.markWaypoint('Car', DEFAULT_START);

  recordFirstDay(phone);
  phone.advanceClock(23 * 3_600_000);
  phone.simulateLegs({ type: 'walk', distanceM: 400, climbM: 30 });
  navigation.startBacktrack();
  waypoints.setTarget(waypoints.waypoints[0]!.id);
  phone.simulateLegs({ type: 'walk', distanceM: 120, climbM: -9, bearingDeg: 180 });
  return phone;
}
