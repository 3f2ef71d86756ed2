import type { DeviceAccess, DeviceAccessStatus } from '../../src/platform/access/DeviceAccess';

export const FULL_ACCESS: DeviceAccessStatus = {
  locationPermission: 'always',
  isLocationPrecise: true,
  areLocationServicesEnabled: true,
  motionPermission: 'granted',
  hasBarometer: true,
};

export class FakeDeviceAccess implements DeviceAccess {
  status = FULL_ACCESS;
  /** The user's answers to the permission prompts. */
  statusAfterRequest = FULL_ACCESS;
  requestCount = 0;
  openSettingsCount = 0;

  async getStatus(): Promise<DeviceAccessStatus> {
    return this.status;
  }

  async requestPermissions(): Promise<void> {
    this.requestCount += 1;
    this.status = this.statusAfterRequest;
  }

  async openSystemSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
