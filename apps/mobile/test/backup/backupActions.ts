import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';

import type { AppServices } from '../../src/AppServices';
import { writeFileAtomically } from '../../src/platform/files/writeFileAtomically';
import { createRoutePoints } from '../createRoutePoints';
import { repeatStep, storeTrack } from '../storeTrack';
import { startTestPhone, type TestPhone } from '../TestPhone';

export const ROUTE_ID = '00000000-0000-4000-8000-000000000001';

/** A phone with footprints on June 13 and 14, a route, a waypoint and imperial units. */
export async function startPhoneWithData() {
  const phone = await startTestPhone();
  const { routes, settings, storage, waypoints } = phone.services;
  storeTrack(phone, '2026-06-13', repeatStep(5, { northM: 60, climbM: 7 }), 'Größter Gipfel 🏔️');
  storeTrack(phone, '2026-06-14', [{ eastM: 80 }, { eastM: 900, segmentStartReason: 'vehicle' }]);
  storage.routes.mergeRoute(
    { id: ROUTE_ID, name: 'Ridge', importedAt: 1, distanceM: 500, ascentM: 40, descentM: 0 },
    [createRoutePoints([0, 0], [0, 500, 40])],
  );
  routes.reloadRoutes();
  waypoints.markWaypoint('Spring', { lat: 47.3, lon: 11.4, altM: null });
  settings.updateSettings({ units: 'imperial' });
  return phone;
}

export async function createBackup(phone: TestPhone) {
  await phone.services.backup.shareBackup();
  return phone.readSharedFile().bytes;
}

export function selectArchive({ platform }: TestPhone, archive: Uint8Array) {
  const uri = `${platform.fileSystem.cacheDirectoryUri}/picked.zip`;
  writeFileAtomically(platform.fileSystem, uri, archive);
  platform.filePicker.nextFile = { uri, name: 'picked.zip' };
}

export async function validateBackup(phone: TestPhone, archive: Uint8Array) {
  selectArchive(phone, archive);
  await phone.services.restore.validatePickedFile();
}

export function confirmRestore(phone: TestPhone, replacedDates: string[] = []) {
  const choices = { replacedDates: new Set(replacedDates), restoresSettings: true };
  phone.services.restore.confirmRestore(choices);
}

export async function restoreBackup(phone: TestPhone, archive: Uint8Array, dates?: string[]) {
  await validateBackup(phone, archive);
  confirmRestore(phone, dates);
}

/** Every field of the footprints, routes and waypoints. */
export function readUserData({ services }: { services: AppServices }) {
  const { footprints, routes, waypoints } = services.storage;
  return {
    footprints: footprints
      .listFootprints(10_000)
      .map((footprint) => ({ ...footprint, points: footprints.listPoints(footprint.id) })),
    routes: routes
      .listRoutes()
      .map((route) => ({ ...route, segments: routes.loadSegments(route.id) })),
    waypoints: waypoints.listWaypoints(),
  };
}

export function editEntries(archive: Uint8Array, edit: (entries: Unzipped) => void) {
  const entries = unzipSync(archive);
  edit(entries);
  return zipSync(entries);
}

export function replaceText(archive: Uint8Array, name: string, pattern: RegExp, text: string) {
  return editEntries(archive, (entries) => {
    entries[name] = strToU8(strFromU8(entries[name]!).replace(pattern, text));
  });
}
