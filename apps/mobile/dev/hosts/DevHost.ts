import type { PlatformServices } from '../../src/platform/PlatformServices';

/** Where the dev entry runs: a browser or a phone. */
export interface DevHost {
  /** The input of `parseLaunchOptions`. */
  launchParameters: Record<string, string>;
  /** Returns a platform with an empty database. `SimulatedPhone` replaces its sensors. */
  createPlatform(): PlatformServices;
}
