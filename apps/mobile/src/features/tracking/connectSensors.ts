import type { TrackerConfiguration } from '@hiking/tracker';
import { autorun, compareStructural, reaction } from 'mobx';

import type { CoreServices } from '../../CoreServices';
import type { RecordingStatus } from '../../platform/sensors/SensorSource';
import { getStateLabel } from './getStateLabel';

const ON_EVERY_CHANGE = { fireImmediately: true, equals: compareStructural };

function getTrackerConfiguration(services: CoreServices): TrackerConfiguration {
  const { access, platform, settings, time, tracking } = services;
  return {
    ...access.trackerCapabilities,
    timeZone: time.timeZone,
    stationaryTimeoutMin: settings.values.stationaryTimeoutMin,
    floorHeightM: settings.values.floorHeightM,
    isForeground: platform.deviceState.isForeground,
    isPositionDisplayed: platform.deviceState.isForeground && tracking.positionDisplayCount > 0,
    isPositionShared: tracking.isPositionShared,
  };
}

function getRecordingStatus({ settings, tracking }: CoreServices): RecordingStatus {
  const { formatter } = settings;
  const footprint = tracking.todayFootprint;
  const stateLabel = getStateLabel(tracking);
  return {
    title: tracking.isPositionShared ? `${stateLabel} · sharing position` : stateLabel,
    text: footprint
      ? `Today: ${formatter.formatDistance(footprint.distanceM)}, ${formatter.formatAltitude(footprint.ascentM)} up`
      : 'Nothing recorded yet today',
    isPaused: tracking.trackingState === 'paused',
  };
}

/** Returns the function that stops the sensors. */
function startSensors(services: CoreServices): () => void {
  const { access, platform, tracking } = services;
  const { sensorSource } = platform;

  // The tracker needs its configuration before the first sensor event.
  const stopConfiguration = reaction(
    () => getTrackerConfiguration(services),
    (configuration) => tracking.configureTracker(configuration),
    { equals: compareStructural },
  );
  tracking.configureTracker(getTrackerConfiguration(services));
  sensorSource.start(
    (events) => tracking.processEvents(events),
    (error) => platform.diagnostics.logError('readSensors', error),
  );

  const stopSamplingMode = reaction(
    () => ({ samplingMode: tracking.samplingMode, accessStatus: access.status }),
    ({ samplingMode }) => sensorSource.setSamplingMode(samplingMode),
    ON_EVERY_CHANGE,
  );
  const stopRecordingStatus = autorun(() =>
    sensorSource.setRecordingStatus(getRecordingStatus(services)),
  );

  return () => {
    stopConfiguration();
    stopSamplingMode();
    stopRecordingStatus();
    sensorSource.stop();
  };
}

/** Runs the sensors while the first-launch screen is answered and the permissions are known. */
export function connectSensors(services: CoreServices): void {
  let stopSensors: (() => void) | null = null;
  reaction(
    () => services.settings.values.consentShownAt !== null && services.access.status !== null,
    (shouldRun) => {
      stopSensors?.();
      stopSensors = shouldRun ? startSensors(services) : null;
    },
    ON_EVERY_CHANGE,
  );
}
