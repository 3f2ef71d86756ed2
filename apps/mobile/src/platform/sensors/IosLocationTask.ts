import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { LocationEvent, SamplingMode } from '@hiking/tracker';

import { convertRawFix } from './convertRawFix';

const TASK_NAME = 'location-updates';

/** `kCLErrorLocationUnknown`: there is no fix yet, and Core Location keeps trying. */
const LOCATION_UNKNOWN_ERROR_CODE = 0;

/** The one Core Location session, in the foreground and in the background. */
export class IosLocationTask {
  private previousBatchTimes = new Set<number>();

  /** Construct it while the bundle loads: expo-task-manager unregisters a task defined later. */
  constructor(onFixes: (events: LocationEvent[]) => void, onError: (error: unknown) => void) {
    TaskManager.defineTask<{ locations?: Location.LocationObject[] }>(
      TASK_NAME,
      ({ data, error }) => {
        if (!error) {
          onFixes(this.convertBatch(data.locations ?? []));
        } else if (error.code !== LOCATION_UNKNOWN_ERROR_CODE) {
          onError(new Error(`Core Location failed with code ${error.code}`));
        }
        return Promise.resolve();
      },
    );
  }

  async setAccuracy(accuracy: SamplingMode['locationAccuracy']): Promise<void> {
    if (accuracy === 'off') {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
      return;
    }
    // This changes the options of a running session. A stopped one cannot restart in the background.
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: accuracy === 'high' ? Location.Accuracy.Highest : Location.Accuracy.Lowest,
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      // Without the indicator, iOS suspends an app whose session has a low accuracy.
      showsBackgroundLocationIndicator: true,
    });
  }

  /** A batch can be out of order, and can repeat its own fixes or those of the previous batch. */
  private convertBatch(locations: Location.LocationObject[]): LocationEvent[] {
    const receivedAt = Date.now();
    const locationsByTime = new Map(locations.map((location) => [location.timestamp, location]));
    const events = [...locationsByTime.values()]
      .filter(({ timestamp }) => !this.previousBatchTimes.has(timestamp))
      .sort((first, second) => first.timestamp - second.timestamp)
      .map((location) => convertLocation(location, receivedAt));
    this.previousBatchTimes = new Set(locationsByTime.keys());
    return events;
  }
}

function convertLocation(
  { timestamp, coords }: Location.LocationObject,
  receivedAt: number,
): LocationEvent {
  const hasAltitude = coords.altitudeAccuracy !== null && coords.altitudeAccuracy > 0;
  const fix = {
    t: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    hAccM: coords.accuracy,
    // A task reports `ellipsoidalAltitude`, whereas `watchPositionAsync` reports mean sea level.
    ellipsoidalAltM: hasAltitude ? coords.altitude : null,
    vAccM: coords.altitudeAccuracy,
    speedMps: coords.speed,
  };
  return convertRawFix(fix, receivedAt);
}
