import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { DevHost } from '../hosts/DevHost';
import { startScenario } from '../simulation/startScenario';
import { parseLaunchOptions } from './parseLaunchOptions';
import { PreviewLayout } from './PreviewLayout';
import { PreviewStore } from './PreviewStore';

export async function startPreview(host: DevHost): Promise<ReactElement> {
  const options = parseLaunchOptions(host.launchParameters);
  const phone = await startScenario(host.createPlatform(), options.scenario, {
    locationPermission: options.location,
    motionPermission: options.motion,
    hasBarometer: options.barometer,
  });
  phone.deviceState.updateState({ isOnline: options.network });
  phone.services.settings.updateSettings({ theme: options.theme, units: options.units });

  const preview = new PreviewStore(host, phone, options);
  // For the JavaScript console and the browser tests.
  Object.assign(globalThis, { preview, router });
  return <PreviewLayout preview={preview} />;
}
