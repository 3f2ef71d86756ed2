import * as Location from 'expo-location';
import { Barometer } from 'expo-sensors';
import { Linking, Platform } from 'react-native';

import { requireSensorsModule } from '../../../modules/hiking-sensors';
import type { Notifier } from '../notifications/Notifier';
import type { DeviceAccess, DeviceAccessStatus } from './DeviceAccess';

export function createDeviceAccess(notifier: Notifier): DeviceAccess {
  return {
    getStatus,

    async requestPermissions() {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (isActivityAvailable()) await Location.requestMotionActivityPermissionsAsync();
      if (!granted) return;
      await notifier.requestPermission();
      // This prompt is last because on Android it leaves the app for a system settings page.
      await Location.requestBackgroundPermissionsAsync();
    },

    async openSystemSettings() {
      // iOS has no public link to the Location Services switch.
      if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
        await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      } else {
        await Linking.openSettings();
      }
    },
  };
}

function isActivityAvailable(): boolean {
  return requireSensorsModule().isActivityAvailable();
}

async function getStatus(): Promise<DeviceAccessStatus> {
  const [foreground, background, motion, areLocationServicesEnabled, hasBarometer] =
    await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.getMotionActivityPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
      Barometer.isAvailableAsync(),
    ]);
  const foregroundState = getPermissionState(foreground);
  const grantedScope = background.granted ? 'always' : 'whenInUse';
  return {
    locationPermission: foregroundState === 'granted' ? grantedScope : foregroundState,
    // Approximate location also reads as granted.
    isLocationPrecise:
      foreground.ios?.accuracy === 'full' || foreground.android?.accuracy === 'fine',
    areLocationServicesEnabled,
    motionPermission: isActivityAvailable() ? getPermissionState(motion) : 'unavailable',
    hasBarometer,
  };
}

function getPermissionState({
  granted,
  status,
}: Location.PermissionResponse): 'granted' | 'undetermined' | 'denied' {
  if (granted) return 'granted';
  return status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}
