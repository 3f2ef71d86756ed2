import type { DeviceAccessStatus } from '../../platform/access/DeviceAccess';

export interface AccessProblem {
  title: string;
  message: string;
  preventsRecording: boolean;
  /** `prompt` while the permission has never been requested: Settings does not list it yet. */
  remedy: 'prompt' | 'settings' | null;
}

function createBlockingProblem(message: string, remedy: AccessProblem['remedy']): AccessProblem {
  return { title: 'Not recording', message, preventsRecording: true, remedy };
}

function findLocationProblem(status: DeviceAccessStatus): AccessProblem | null {
  // This check is first because iOS reports the permission as denied while the services are off.
  if (!status.areLocationServicesEnabled) {
    return createBlockingProblem('Location services are turned off on this phone.', 'settings');
  }
  if (status.locationPermission === 'undetermined') {
    return createBlockingProblem('Allow this app to use your location.', 'prompt');
  }
  if (status.locationPermission === 'denied') {
    return createBlockingProblem('Location access is turned off for this app.', 'settings');
  }
  if (!status.isLocationPrecise) {
    return createBlockingProblem(
      'Your location is approximate. Turn on Precise Location.',
      'settings',
    );
  }
  if (status.locationPermission === 'whenInUse') {
    return {
      title: 'Records only while open',
      message: 'Set location access to “Always”.',
      preventsRecording: false,
      remedy: 'settings',
    };
  }
  return null;
}

function findSensorProblem(status: DeviceAccessStatus, hasPressure: boolean): AccessProblem | null {
  const { motionPermission } = status;
  if (motionPermission === 'undetermined' || motionPermission === 'denied') {
    // Only iOS withholds the barometer together with the motion activity.
    const isBarometerBlocked = status.hasBarometer && !hasPressure;
    return {
      title: isBarometerBlocked ? 'No Motion & Fitness access' : 'No motion access',
      message: isBarometerBlocked
        ? 'Altitude comes from GPS, and recording uses more battery.'
        : 'Recording starts later and uses more battery.',
      preventsRecording: false,
      remedy: motionPermission === 'undetermined' ? 'prompt' : 'settings',
    };
  }
  if (!hasPressure) {
    return {
      title: 'Barometer unavailable',
      message: 'Altitude comes from GPS, and floors are not counted.',
      preventsRecording: false,
      remedy: null,
    };
  }
  if (motionPermission === 'unavailable') {
    return {
      title: 'Motion detection unavailable',
      message: 'GPS watches for movement instead. Pause between hikes to save battery.',
      preventsRecording: false,
      remedy: null,
    };
  }
  return null;
}

/** Returns the problem that affects recording most. */
export function findAccessProblem(
  status: DeviceAccessStatus,
  hasPressure: boolean,
): AccessProblem | null {
  return findLocationProblem(status) ?? findSensorProblem(status, hasPressure);
}
