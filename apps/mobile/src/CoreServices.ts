import { AccessStore } from './features/onboarding/AccessStore';
import { SettingsStore } from './features/settings/SettingsStore';
import { FootprintStore } from './features/tracking/FootprintStore';
import { TimeStore } from './features/tracking/TimeStore';
import { TrackingStore } from './features/tracking/TrackingStore';
import type { PlatformServices } from './platform/PlatformServices';
import { openStorage, type Storage } from './storage/Storage';
import { ToastStore } from './ui/ToastStore';

/** What recording needs, and what the other features build on. */
export interface CoreServices {
  platform: PlatformServices;
  storage: Storage;
  settings: SettingsStore;
  time: TimeStore;
  footprints: FootprintStore;
  tracking: TrackingStore;
  access: AccessStore;
  toasts: ToastStore;
}

export function createCoreServices(platform: PlatformServices): CoreServices {
  const storage = openStorage(platform.openDatabase(), platform.random);
  const settings = new SettingsStore(storage.settings, platform.deviceState);
  const time = new TimeStore(platform.clock);
  const footprints = new FootprintStore(storage.footprints);
  const tracking = new TrackingStore({ platform, storage, settings, time, footprints });
  const access = new AccessStore({ platform, settings, tracking });
  const toasts = new ToastStore();
  return { platform, storage, settings, time, footprints, tracking, access, toasts };
}
