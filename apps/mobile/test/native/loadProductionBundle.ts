import { randomUUID } from 'node:crypto';

import type { AppServices } from '../../src/AppServices';
import type { SqlDatabase } from '../../src/platform/database/SqlDatabase';
import type { FakeOperatingSystem } from './FakeOperatingSystem';

/**
 * Runs the production entry in a new process, as a background launch does: nothing is rendered.
 * The jest-expo preset mocks the native modules that are not listed here or in `system`.
 */
export function loadProductionBundle(
  system: FakeOperatingSystem,
  database: SqlDatabase,
): AppServices {
  const registerRootComponent = jest.fn();
  system.startProcess();
  jest.doMock('expo', () => {
    const expo = jest.requireActual('expo');
    const requireNativeModule = (name: string) =>
      name === 'HikingSensors' ? system.hikingSensors : expo.requireNativeModule(name);
    return { ...expo, registerRootComponent, requireNativeModule };
  });
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { relayUrl: 'ws://127.0.0.1' } } }));
  jest.doMock('expo-crypto', () => ({ randomUUID }));
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-AT' }] }));
  jest.doMock('expo-network', () => ({
    addNetworkStateListener: () => {},
    getNetworkStateAsync: async () => ({ isInternetReachable: false }),
  }));
  jest.doMock('expo-sqlite', () => ({ openDatabaseSync: () => database }));
  jest.doMock('@maplibre/maplibre-react-native', () => ({}));
  jest.doMock('react-native-maps', () => ({}));
  Object.defineProperty(jest.requireActual('react-native'), 'AppState', { value: system.appState });

  jest.requireActual('../../index');
  const [renderRoot] = registerRootComponent.mock.lastCall;
  return renderRoot().props.services;
}
