import type { TrackerConfiguration } from './TrackerEvent';

export const DEFAULT_TRACKER_CONFIGURATION: Readonly<TrackerConfiguration> = {
  timeZone: 'UTC',
  stationaryTimeoutMin: 3,
  floorHeightM: 3,
  hasBarometer: true,
  hasMotionActivity: true,
  locationAccess: 'always',
  isForeground: false,
  isPositionDisplayed: false,
  isPositionShared: false,
};

export function isLocationAllowed(configuration: TrackerConfiguration): boolean {
  const { locationAccess, isForeground } = configuration;
  return locationAccess === 'always' || (locationAccess === 'foreground' && isForeground);
}
