import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PlatformServices } from '../../src/platform/PlatformServices';
import type { DevHost } from '../hosts/DevHost';
import { startScenario } from '../simulation/startScenario';
import { parseLaunchOptions } from './parseLaunchOptions';
import { PreviewLayout } from './PreviewLayout';
import { PreviewStore } from './PreviewStore';

export async function startPreview(host: DevHost): Promise<ReactElement> {
  const options = parseLaunchOptions({
    // Set by cli/startDevServer.ts.
    ...(JSON.parse(process.env.EXPO_PUBLIC_LAUNCH_PARAMETERS ?? '{}') as Record<string, string>),
    ...host.launchParameters,
  });

  function createPlatform(): PlatformServices {
    const platform = host.createPlatform();
    const { relayUrl = null, tileUrls } = options;
    return {
      ...platform,
      buildConfiguration: { ...platform.buildConfiguration, relayUrl, tileUrls },
    };
  }

  const phone = await startScenario(createPlatform(), options.scenario, {
    locationPermission: options.location,
    motionPermission: options.motion,
    hasBarometer: options.barometer,
  });
  phone.deviceState.updateState({ isOnline: options.network });
  phone.services.settings.updateSettings({ theme: options.theme, units: options.units });

  const preview = new PreviewStore(createPlatform, phone, options);
  // For the JavaScript console and the browser tests.
  Object.assign(globalThis, { preview, router });
  return <PreviewLayout preview={preview} />;
}
