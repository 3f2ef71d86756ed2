import { createDeviceServices } from '../../src/platform/createDeviceServices';
import type { DevHost } from './DevHost';

export function createPhoneHost(): DevHost {
  return { launchParameters: {}, createPlatform: createDeviceServices };
}
